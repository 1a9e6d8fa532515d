import type { AnalyzerConfiguration } from '../configuration';

export type MealAnalyzer = Record<never, never>;

export function createChatCompletionsAnalyzer(_configuration: AnalyzerConfiguration): MealAnalyzer {
  return {};
}

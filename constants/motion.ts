export const durationsMs = {
  quick: 140,
  standard: 240,
  pulse: 900,
  celebration: 2200,
  toast: 4500,
} as const;

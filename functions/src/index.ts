import { initializeApp } from 'firebase-admin/app';

import { parseConfiguration } from './configuration';
import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './services/mailer';
import { createChatCompletionsAnalyzer } from './services/mealAnalyzer';
import { createGatewayPushSender } from './services/pushSender';

const { mail, analyzer, push, ice } = parseConfiguration(process.env);

initializeApp();

module.exports = createFunctions({
  pushSender: createGatewayPushSender(push),
  mailer: mail && createSmtpMailer(mail),
  mealAnalyzer: analyzer && createChatCompletionsAnalyzer(analyzer),
  iceConfiguration: ice,
});

import type { IceConfiguration } from '../configuration';
import type { PushSender } from '../shared/notifyPartner';

export function createCallFunctions(_pushSender: PushSender, _iceConfiguration: IceConfiguration) {
  return {};
}

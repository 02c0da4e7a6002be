import type { PushService } from '../../src/services/push/types';

export class FakePushService implements PushService {}

import type { SocketFactory } from '../../src/services/sockets/types';

export class FakeSocketFactory implements SocketFactory {}

export interface SocketFactory {}

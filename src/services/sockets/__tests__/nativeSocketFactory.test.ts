import { createNativeSocketFactory } from '../nativeSocketFactory';

function openMockedSocket() {
  const webSocket = { send: jest.fn(), close: jest.fn() };
  global.WebSocket = jest.fn(() => webSocket);
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = createNativeSocketFactory().openSocket('wss://api.test/live', handlers);
  return { handlers, socket, webSocket };
}

test('connects to the address', () => {
  openMockedSocket();
  expect(WebSocket).toHaveBeenCalledWith('wss://api.test/live');
});

test('sends text', () => {
  const { socket, webSocket } = openMockedSocket();
  socket.send('{"type":"ping"}');
  expect(webSocket.send).toHaveBeenCalledWith('{"type":"ping"}');
});

test('passes on the text of a message', () => {
  const { handlers, webSocket } = openMockedSocket();
  webSocket.onmessage({ data: '{"type":"pong"}' });
  expect(handlers.onMessage).toHaveBeenCalledWith('{"type":"pong"}');
});

test('reports a close by the server', () => {
  const { handlers, webSocket } = openMockedSocket();
  webSocket.onclose();
  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

test('does not report a close by the app', () => {
  const { handlers, socket, webSocket } = openMockedSocket();
  webSocket.close.mockImplementation(() => webSocket.onclose?.());
  socket.close();
  expect(webSocket.close).toHaveBeenCalledTimes(1);
  expect(handlers.onClose).not.toHaveBeenCalled();
});

import { connect } from "node:net";

/** Stands in for react-native-tcp-socket, which reports errors as plain strings. */
export const createConnection = jest.fn(({ host, port }, onConnect) => {
  const socket = connect({ host, port }, onConnect);
  const emit = socket.emit.bind(socket);
  socket.emit = (event, ...values) =>
    event === "error" ? emit(event, String(values[0])) : emit(event, ...values);
  return socket;
});

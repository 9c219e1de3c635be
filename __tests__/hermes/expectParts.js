export const isPromise = (value) => typeof value?.then === 'function';
export const separateMessageFromStack = (stack) => ({ stack });
export const formatStackTrace = (stack) => stack;

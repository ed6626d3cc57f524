export class DocumentTooLargeError extends Error {
  constructor(sizeBytes: number, maxBytes: number) {
    super(`Document size ${sizeBytes} exceeds maxBytes ${maxBytes}`);
    this.name = 'DocumentTooLargeError';
  }
}

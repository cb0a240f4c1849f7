const { stdout } = process;

function replaceLine(text: string): void {
  if (stdout.isTTY) {
    stdout.clearLine(0);
    stdout.cursorTo(0);
    stdout.write(text);
  }
}

export function say(line: string): void {
  replaceLine('');
  console.log(line);
}

const kilobytes = (bytes: number): string => `${Math.ceil(bytes / 1000)} kB`;

/** `total` is 0 when it is unknown. */
export function showProgress(received: number, total: number): void {
  replaceLine(
    `  ${kilobytes(received)}${total > 0 ? ` of ${kilobytes(total)}` : ''}`,
  );
}

/** Node's fetch says only "fetch failed", and keeps the reason in `cause`. */
export function reasonOf(error: unknown): string {
  const { message, cause } = error as {
    message: string;
    cause?: NodeJS.ErrnoException;
  };
  return cause ? `${message}: ${cause.code ?? cause.message}` : message;
}

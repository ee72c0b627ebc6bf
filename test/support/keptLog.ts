/** A log that keeps its lines for a test to read. */
export function keptLog() {
  const lines: { level: string; message: string }[] = [];
  const at = (level: string) => (message: string, details?: object) =>
    lines.push({ level, message, ...details });
  return { lines, info: at('info'), warn: at('warn'), error: at('error') };
}

export interface Place {
  /** Relative to the content directory, with forward slashes. */
  file: string;
  /** Such as `items[0].prompt`. Empty when the whole file or folder is meant. */
  field: string;
}

export interface Fault extends Place {
  message: string;
  /** For a fault that is spread over many items: the ones to change. */
  details?: string[];
}

export function describePlace({ file, field }: Place): string {
  return field ? `${file} ${field}` : file;
}

export function describeFault(fault: Fault): string {
  return `${describePlace(fault)}: ${fault.message}`;
}

export function fieldOf(path: readonly PropertyKey[]): string {
  return path
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .replace(/^\./, '');
}

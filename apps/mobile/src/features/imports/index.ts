export function ImportScreen(): null {
  return null;
}

export function ImportFileRow(): null {
  return null;
}

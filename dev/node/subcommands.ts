import { readdirSync } from 'node:fs';
import path from 'node:path';

function toKebabCase(fileName: string): string {
  return path.basename(fileName, '.ts').replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Returns the default export of the module in `directory` whose name, in kebab case, is `name`. */
export async function loadSubcommand<Subcommand>(
  directory: string,
  name: string | undefined,
): Promise<Subcommand> {
  const fileNames = readdirSync(directory).filter((fileName) =>
    /^(?!main\.)\w+\.ts$/.test(fileName),
  );
  const fileName = fileNames.find((candidate) => toKebabCase(candidate) === name);
  if (!fileName)
    throw new Error(
      `Unknown name "${name ?? ''}". Use one of: ${fileNames.map(toKebabCase).join(', ')}`,
    );
  return require(path.join(directory, fileName)).default;
}

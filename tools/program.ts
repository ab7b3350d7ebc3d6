import { dirname } from 'node:path';
import ts from 'typescript';

/** A project as the compiler sees it. `chooseFiles` is given the files that its tsconfig includes. */
export function openProgram(tsconfig: string, chooseFiles: (included: string[]) => string[]): ts.Program {
  const { config } = ts.readConfigFile(tsconfig, ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, dirname(tsconfig));
  return ts.createProgram(chooseFiles(fileNames), options);
}

export function everyNode(node: ts.Node): ts.Node[] {
  const nodes = [node];
  for (const each of nodes) each.forEachChild((child) => void nodes.push(child));
  return nodes;
}

export function placeOf(node: ts.Node): { file: string; line: number } {
  const file = node.getSourceFile();
  return { file: file.fileName, line: file.getLineAndCharacterOfPosition(node.getStart()).line + 1 };
}

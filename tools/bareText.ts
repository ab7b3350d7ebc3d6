import ts from 'typescript';
import { everyNode, placeOf } from './program.ts';

/** The components whose children end up in a `Text`. */
const HOLDS_TEXT = /(Txt|Text|Print)$/;

const membersOf = (type: ts.Type): ts.Type[] => (type.isUnion() ? type.types : [type]);

function mayBeText(expression: ts.Expression, checker: ts.TypeChecker): boolean {
  const isGuard = ts.isBinaryExpression(expression) && expression.operatorToken.getText() === '&&';
  const isText = (type: ts.Type): boolean => {
    if (checker.isArrayType(type)) return checker.getTypeArguments(type as ts.TypeReference).some(isText);
    const members = membersOf(type);
    // A `ReactNode`, known by its iterable, may be anything.
    if (members.some(({ symbol }) => symbol?.name === 'Iterable')) return false;
    return members.some(({ flags }) => flags & (ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike));
  };
  if (!isGuard) return isText(checker.getTypeAtLocation(expression));
  // A guard that fails is itself rendered: React skips '', but not 0.
  const guard = membersOf(checker.getTypeAtLocation(expression.left));
  const mayBeZero = guard.some(({ flags }) => flags & ts.TypeFlags.NumberLike);
  return (mayBeZero && isText(checker.getTypeAtLocation(expression.left))) || mayBeText(expression.right, checker);
}

function isBare(node: ts.Node, checker: ts.TypeChecker): boolean {
  if (!node.parent || !(ts.isJsxElement(node.parent) || ts.isJsxFragment(node.parent))) return false;
  const holder = ts.findAncestor(node, (ancestor) => ancestor !== node && ts.isJsxElement(ancestor));
  if (holder && HOLDS_TEXT.test((holder as ts.JsxElement).openingElement.tagName.getText())) return false;
  if (ts.isJsxText(node)) return !node.containsOnlyTriviaWhiteSpaces;
  return ts.isJsxExpression(node) && !!node.expression && mayBeText(node.expression, checker);
}

/** Every string or number that may be rendered outside a `Text`. A browser shows it, and a phone reports an error. */
export function findBareText(program: ts.Program): { file: string; line: number }[] {
  const checker = program.getTypeChecker();
  return program
    .getSourceFiles()
    .filter(({ fileName }) => /(?<!\.web)\.tsx$/.test(fileName) && !fileName.includes('node_modules'))
    .flatMap(everyNode)
    .filter((node) => isBare(node, checker))
    .map(placeOf);
}

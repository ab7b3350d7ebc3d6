import ts from 'typescript';
import { everyNode, openProgram, placeOf } from './program.ts';

export interface WorkletFault {
  file: string;
  line: number;
  callee: string;
  problem: 'is not a worklet' | 'is defined after the worklet that uses it';
}

/** The Babel plugin makes worklets of the functions given to these, with no directive. */
const TAKES_WORKLETS =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|(run|schedule)OnUI|with(Timing|Spring|Decay|Repeat))$/;
const GESTURE_CALLBACK = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;
/** These take a plain function on purpose, and call it back on the JavaScript thread. */
const LEAVES_THE_THREAD = /^(runOnJS|scheduleOnRN)$/;
const SAFE_SOURCES = /node_modules\/(typescript\/lib|react-native-(reanimated|worklets|gesture-handler))\//;

const nameOf = ({ expression }: ts.CallExpression | ts.NewExpression): string =>
  ts.isPropertyAccessExpression(expression) ? expression.name.text : expression.getText();

function hasDirective(node: ts.Node): boolean {
  const body = ts.isFunctionLike(node) && 'body' in node ? node.body : undefined;
  const first = body && ts.isBlock(body) ? body.statements[0] : undefined;
  return (
    !!first &&
    ts.isExpressionStatement(first) &&
    ts.isStringLiteral(first.expression) &&
    first.expression.text === 'worklet'
  );
}

function takesWorklets(call: ts.CallExpression): boolean {
  if (!GESTURE_CALLBACK.test(nameOf(call))) return TAKES_WORKLETS.test(nameOf(call));
  let chain: ts.Node = call;
  while (ts.isPropertyAccessExpression(chain.parent) && ts.isCallExpression(chain.parent.parent))
    chain = chain.parent.parent;
  const steps: string[] = [];
  while (ts.isCallExpression(chain) && ts.isPropertyAccessExpression(chain.expression)) {
    steps.push(`${nameOf(chain)}(${chain.arguments[0]?.getText()})`);
    chain = chain.expression.expression;
  }
  return !steps.includes('runOnJS(true)');
}

function faultsIn(file: ts.SourceFile, checker: ts.TypeChecker): WorkletFault[] {
  const faults = new Map<ts.Node, WorkletFault['problem']>();
  const declarationOf = (value: ts.Node): ts.Node | undefined =>
    checker.getTypeAtLocation(value).getNonNullableType().getCallSignatures()[0]?.declaration;

  const nodes = everyNode(file);
  const worklets = new Set(nodes.filter(hasDirective));
  for (const call of nodes.filter(ts.isCallExpression).filter(takesWorklets)) {
    for (const argument of call.arguments) {
      const declaration = declarationOf(argument);
      if (!declaration) continue;
      // The plugin follows a name to a function in the same file, but not through a call such as useCallback.
      const followed = ts.isFunctionDeclaration(declaration) || ts.isVariableDeclaration(declaration.parent);
      if (declaration === argument || (followed && declaration.getSourceFile() === file)) worklets.add(declaration);
      else if (!hasDirective(declaration)) faults.set(argument, 'is not a worklet');
    }
  }

  for (const worklet of worklets) {
    const check = (use: ts.Node, declaration: ts.Node | undefined): void => {
      if (!declaration || SAFE_SOURCES.test(declaration.getSourceFile().fileName)) return;
      if (ts.findAncestor(declaration, (ancestor) => ancestor === worklet)) return;
      if (!worklets.has(declaration) && !hasDirective(declaration)) return void faults.set(use, 'is not a worklet');
      // A worklet captures what it uses when it is made, and the plugin's rewriting ends the hoisting of functions.
      const scopeOf = (node: ts.Node): ts.Node | undefined => ts.findAncestor(node.parent, ts.isFunctionLike);
      const later = declaration.getSourceFile() === file && declaration.pos > worklet.pos;
      if (later && scopeOf(declaration) === scopeOf(worklet))
        faults.set(use, 'is defined after the worklet that uses it');
    };
    for (const call of everyNode(worklet).filter((node) => ts.isCallExpression(node) || ts.isNewExpression(node))) {
      const ownClass = ts.isNewExpression(call)
        ? checker.getTypeAtLocation(call.expression).symbol?.valueDeclaration
        : undefined;
      check(call.expression, checker.getResolvedSignature(call)?.declaration ?? ownClass);
      if (LEAVES_THE_THREAD.test(nameOf(call))) continue;
      call.arguments?.forEach((argument) => check(argument, declarationOf(argument)));
    }
  }

  return [...faults].map(([node, problem]) => ({
    ...placeOf(node),
    callee: node.getText(),
    problem,
  }));
}

/** Every place in a project where a worklet uses a plain function. That passes in a browser and in Jest, and crashes a phone. */
export function findWorkletFaults(tsconfig: string, onlyFiles?: string[]): WorkletFault[] {
  const program = openProgram(tsconfig, (included) => onlyFiles ?? included);
  const checker = program.getTypeChecker();
  return program
    .getSourceFiles()
    .filter(
      ({ fileName, text }) => !fileName.includes('node_modules') && /worklet|reanimated|gesture-handler/.test(text),
    )
    .flatMap((file) => faultsIn(file, checker));
}

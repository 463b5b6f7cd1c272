import ts from 'typescript';

/** A copy of the rules in which one condition allows more. */
export interface RuleMutant {
  title: string;
  /** The `match` block that precedes the condition, or `databases` for a shared function. */
  blockName: string;
  rules: string;
}

interface Edit {
  node: ts.Expression;
  replacement: string;
}

/** The expression of each `allow` and `return` statement. */
const EXPRESSION_PATTERN = /(?<=^ *(?:allow [\w, ]+: if|return) )[^;]+/gm;
const LOGICAL_OPERATORS = [ts.SyntaxKind.AmpersandAmpersandToken, ts.SyntaxKind.BarBarToken];

/** Only paths and `is` are not TypeScript syntax. Their substitutes keep every offset. */
function parseExpression(text: string): ts.Expression {
  const code = text
    .replace(/\/databases(\/(\w+|\$\(([^()]|\([^()]*\))*\)))+/g, (path) => '_'.repeat(path.length))
    .replaceAll(' is ', ' in ');
  const { statements } = ts.createSourceFile('rule.ts', code, ts.ScriptTarget.Latest, true);
  const [statement] = statements;
  if (!statement || statements.length > 1 || !ts.isExpressionStatement(statement)) {
    throw new Error(`Cannot parse the rule expression "${text}".`);
  }
  return statement.expression;
}

/** The operands of `&&` and `||`, and the branches of `?:`. */
function listConditions(node: ts.Expression): ts.Expression[] {
  if (ts.isParenthesizedExpression(node)) return listConditions(node.expression);
  if (ts.isConditionalExpression(node))
    return [node.whenTrue, node.whenFalse].flatMap(listConditions);
  if (ts.isBinaryExpression(node) && LOGICAL_OPERATORS.includes(node.operatorToken.kind)) {
    return [node.left, node.right].flatMap(listConditions);
  }
  return [node];
}

/**
 * Each condition becomes the constant that allows the most. An upper bound is also raised by one,
 * and a check of identity also becomes a check of sign-in.
 */
function listEdits(node: ts.Expression, isNegated: boolean): Edit[] {
  const edits = [{ node, replacement: String(!isNegated) }];
  if (
    ts.isBinaryExpression(node) &&
    node.operatorToken.kind === ts.SyntaxKind.LessThanEqualsToken
  ) {
    edits.push({ node: node.right, replacement: `${node.right.getText()} + 1` });
  }
  if (ts.isCallExpression(node) && ['isUser', 'isMember'].includes(node.expression.getText())) {
    edits.push({ node, replacement: 'isSignedIn()' });
  }
  return edits;
}

function findLastMatch(text: string, pattern: RegExp): string {
  return text.match(pattern)?.at(-1) ?? '';
}

export function listRuleMutants(rules: string): RuleMutant[] {
  return [...rules.matchAll(EXPRESSION_PATTERN)].flatMap(({ 0: expression, index: offset }) => {
    const precedingText = rules.slice(0, offset);
    const functionName = precedingText.endsWith('return ')
      ? findLastMatch(precedingText, /(?<=function )\w+(?=\()/g)
      : null;
    // A `get…` function returns a document and holds no condition.
    if (functionName?.startsWith('get')) return [];
    const isNegated = functionName !== null && rules.includes(`!${functionName}(`);

    return listConditions(parseExpression(expression))
      .flatMap((condition) => listEdits(condition, isNegated))
      .map(({ node, replacement }) => {
        const head = rules.slice(0, offset + node.getStart());
        const original = rules.slice(head.length, offset + node.end);
        return {
          title: `line ${head.split('\n').length}: ${original} → ${replacement}`,
          blockName: findLastMatch(precedingText, /(?<=match \/)\w+/g),
          rules: head + replacement + rules.slice(offset + node.end),
        };
      });
  });
}

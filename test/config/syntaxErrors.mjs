// Parses Swift and Kotlin with their tree-sitter grammars. No types are checked: that needs the platforms' SDKs.
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ swift, kotlin });

const descendants = (node) => [node, ...node.children().flatMap(descendants)];

/** Where one token is lacking, the parser carries on by making up an empty one. */
const isFault = (node) => node.kind() === 'ERROR' || (node.isLeaf() && !node.text());

/** The numbers of the lines that do not parse. */
export const syntaxErrors = (language, source) =>
  descendants(parse(language, source).root())
    .filter(isFault)
    .map((node) => node.range().start.line + 1);

declare module 'mathjax' {
  export interface MathNode {
    kind: string;
    attributes: Record<string, string | undefined>;
    children: MathNode[];
  }

  export function init(config: object): Promise<{
    tex2svg: (tex: string, options: { display: boolean }) => MathNode;
    startup: { adaptor: { textContent: (node: MathNode) => string } };
  }>;
}

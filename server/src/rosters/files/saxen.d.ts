// The library comes without types. These are the parts of its README that are used.
declare module "saxen" {
  export class Parser {
    on(event: "openTag", hook: (name: string, attributes: () => Record<string, string>) => void): this;
    on(event: "closeTag" | "text" | "cdata", hook: (value: string) => void): this;
    write(xml: string): this;
    end(): void;
  }
}

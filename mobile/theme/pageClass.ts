/** A class of public/index.html, in a form that the web's `style` takes. */
export const pageClass = (name: string): object => ({
  $$css: true,
  [name]: name,
});

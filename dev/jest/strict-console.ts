// A logged error fails the test. Warnings that libraries raise about their own code are left out.
const FROM_LIBRARIES =
  /ImageBackground is deprecated|Dependencies should only be used on the web|scrollable node handle/;

const { warn } = console;
console.warn = (...parts) => FROM_LIBRARIES.test(String(parts[0])) || warn(...parts);

const errors = [];
console.error = (...parts) => errors.push(parts.join(' '));
afterEach(() => expect(errors.splice(0)).toEqual([]));

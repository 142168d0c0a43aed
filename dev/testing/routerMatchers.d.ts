/** expo-router's testing library adds these matchers without declaring them. */
declare namespace jest {
  interface Matchers<R> {
    toHavePathname(pathname: string): R;
    toHavePathnameWithParams(pathnameWithParams: string): R;
    toHaveSearchParams(searchParams: Record<string, string>): R;
  }
}

/** Leaves requests to `url` unanswered. Returns a function that fails them and all later ones. */
export async function holdRequests(page, url) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(url, (route) => failure.then(() => route.abort()));
  return failRequests;
}

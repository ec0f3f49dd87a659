/** Leaves requests to `urlPattern` unanswered. Returns a function that fails them and all later ones. */
export async function holdRequests(page, urlPattern) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(urlPattern, (route) => failure.then(() => route.abort()));
  return failRequests;
}

export async function failNextRequest(page, urlPattern) {
  await page.route(urlPattern, (route) => route.abort(), { times: 1 });
}

/** Delays the next request to `urlPattern` until the returned function is called. */
export async function holdNextRequest(page, urlPattern) {
  let releaseRequest;
  const release = new Promise((resolve) => {
    releaseRequest = resolve;
  });
  await page.route(urlPattern, (route) => release.then(() => route.continue()), { times: 1 });
  return releaseRequest;
}

/** Lets the server handle the next request to `urlPattern`, and drops its response. */
export async function loseNextResponse(page, urlPattern) {
  await page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

/** Replaces `fields` in each of the server's JSON responses to `urlPattern`. */
export async function overrideResponseFields(page, urlPattern, fields) {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

const query = new URLSearchParams(window.location.search);

export const isPhoneFrame = query.has('phone');

// The page's own host name keeps the dispatcher's SameSite=Strict cookie usable.
export const apiUrl = query.get('apiUrl') ?? `http://${window.location.hostname}:8080`;

export const phoneFrameUrl = `/?${new URLSearchParams({ phone: '', apiUrl })}`;

/** A page talks to the server that it came from. */
export const SERVER = { choosable: false, httpsOnly: false, suggested: window.location.origin };

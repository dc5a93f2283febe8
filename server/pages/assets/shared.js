// The journey travels after the #, which a browser never sends to the server.
document.querySelector('.button').href = `perron://journey?${location.hash.slice(1)}`;

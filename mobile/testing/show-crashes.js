// React hands a screen's crash to this, and Jest's sandbox would otherwise swallow it.
globalThis.reportError = (error) => console.error(error)

package api

import "sync"

// GetSharedSpec is GetSpec, parsed once for each process. Callers must not modify the document.
var GetSharedSpec = sync.OnceValues(GetSpec)

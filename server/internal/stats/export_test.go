package stats

// SaveSnapshotBatch lets a test change an account after its batch was listed.
var SaveSnapshotBatch = (*Service).saveSnapshotBatch

package apitest

import (
	"encoding/json"
	"net/http"

	"github.com/stretchr/testify/require"

	"holdfast/server/api"
)

// UploadImport sends content to POST /imports. options may be nil.
func (d *Device) UploadImport(kind api.ImportKind, content []byte, options Object) *Response {
	d.t.Helper()
	fields := map[string]string{"companyId": d.CompanyID, "kind": string(kind)}
	if options != nil {
		optionsJSON, err := json.Marshal(options)
		require.NoError(d.t, err)
		fields["options"] = string(optionsJSON)
	}
	return d.PostForm("/imports", fields, content)
}

// PreviewImport is UploadImport for a file that the server can read.
func (d *Device) PreviewImport(kind api.ImportKind, content []byte, options Object) api.ImportPreview {
	d.t.Helper()
	return Decode[api.ImportPreview](d.UploadImport(kind, content, options), http.StatusCreated)
}

// CommitImport commits a previewed import.
func (d *Device) CommitImport(id string) api.ImportProgress {
	d.t.Helper()
	return Decode[api.ImportProgress](d.Post("/imports/"+id+"/commit", nil), http.StatusOK)
}

// Import previews and commits a file, and fails the test unless both give the same counts.
func (d *Device) Import(kind api.ImportKind, content []byte, options Object) api.ImportProgress {
	d.t.Helper()
	preview := d.PreviewImport(kind, content, options)
	require.True(d.t, preview.IsReady, "questions: %+v", preview.Questions)
	progress := d.CommitImport(preview.ID)
	require.Equal(d.t, preview.Counts, progress.Counts)
	return progress
}

package export

import (
	"archive/zip"
	"compress/flate"
	"io"
)

// newZipWriter deflates at the fastest level. It reuses one compressor, which takes about 1 MB, for every entry.
func newZipWriter(output io.Writer) *zip.Writer {
	// Only an invalid level fails.
	compressor, _ := flate.NewWriter(nil, flate.BestSpeed)
	archive := zip.NewWriter(output)
	archive.RegisterCompressor(zip.Deflate, func(entry io.Writer) (io.WriteCloser, error) {
		compressor.Reset(entry)
		return compressor, nil
	})
	return archive
}

package export

import (
	"archive/zip"
	"io"
	"time"

	"holdfast/server/internal/duedate"
	"holdfast/server/internal/files"
)

// auditPack is made in two steps: prepare reads the database, and write reads only files.
type auditPack struct {
	dataDir   string
	createdAt time.Time
	documents []*document
}

// prepare lists the documents, and writes the workbooks to output as an archive of their own.
func (p *auditPack) prepare(s *selection, output io.Writer) (err error) {
	p.createdAt = s.now
	if p.documents, err = listDocuments(s); err != nil {
		return err
	}
	// The register is written first, because the summary is collected from its rows.
	statuses := &statusCollector{itemCountsByStatus: map[duedate.Status]int{}}
	archive := newZipWriter(output)
	for _, tables := range [][]table{
		{buildObservedRegisterTable(s, statuses.addRow)},
		{buildSummaryTable(s, statuses.itemCountsByStatus, p.documents), statuses.buildUnusableTable()},
		{buildIndexTable(s, p.documents)},
	} {
		entry, err := p.createEntry(archive, tables[0].name.GetText(s.language)+".xlsx")
		if err != nil {
			return err
		}
		if err := writeXLSX(entry, s.language, tables...); err != nil {
			return err
		}
	}
	return archive.Close()
}

// write leaves the archive without its central directory after an error, so that no tool opens it as complete.
func (p *auditPack) write(output io.Writer, workbooks *temporaryFile) error {
	source, err := zip.NewReader(workbooks, workbooks.byteCount)
	if err != nil {
		return err
	}
	archive := newZipWriter(output)
	for _, entry := range source.File {
		if err := archive.Copy(entry); err != nil {
			return err
		}
	}
	for _, entry := range p.documents {
		if entry.path == "" {
			continue
		}
		if err := p.copyDocument(archive, entry); err != nil {
			return err
		}
	}
	return archive.Close()
}

func (p *auditPack) copyDocument(archive *zip.Writer, entry *document) error {
	output, err := p.createEntry(archive, entry.path)
	if err != nil {
		return err
	}
	return files.WriteVerified(output, p.dataDir, files.Checksum{ID: entry.FileID, SHA256: *entry.SHA256})
}

// createEntry deflates, because readers that extract a ZIP as a stream refuse a stored entry of unknown size.
func (p *auditPack) createEntry(archive *zip.Writer, path string) (io.Writer, error) {
	return archive.CreateHeader(&zip.FileHeader{Name: path, Method: zip.Deflate, Modified: p.createdAt})
}

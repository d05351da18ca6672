package changeset

import (
	"errors"

	"holdfast/server/internal/apperror"
)

// RunAtomically runs work inside a savepoint.
//
// If IsRefusal holds for the error, nothing of work was written and the transaction can go on. After any other error
// the caller must roll back: on a full disk SQLite has already discarded the whole transaction.
func (c *Changeset) RunAtomically(work func() error) error {
	if err := c.Tx.Exec("SAVEPOINT work").Error; err != nil {
		return err
	}
	initialSequence := c.lastSequence
	workErr := work()
	if workErr != nil {
		if !IsRefusal(workErr) {
			return workErr
		}
		if err := c.Tx.Exec("ROLLBACK TO work").Error; err != nil {
			return err
		}
		c.lastSequence = initialSequence
	}
	// GORM's nested transactions never release their savepoints, which slows every later one.
	if err := c.Tx.Exec("RELEASE work").Error; err != nil {
		return err
	}
	return workErr
}

// IsRefusal reports whether err is the verdict of a rule, and not a failure of the server.
func IsRefusal(err error) bool {
	_, isRefusal := errors.AsType[*apperror.Error](err)
	return isRefusal
}

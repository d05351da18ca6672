package database

import (
	"errors"
	"syscall"

	"github.com/mattn/go-sqlite3"
)

// IsStorageFull reports whether err comes from a full disk or an exhausted disk quota.
func IsStorageFull(err error) bool {
	if sqliteErr, ok := errors.AsType[sqlite3.Error](err); ok {
		return sqliteErr.Code == sqlite3.ErrFull || isNoSpaceErrno(sqliteErr.SystemErrno)
	}
	return isNoSpaceErrno(err)
}

func isNoSpaceErrno(err error) bool {
	return errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT)
}

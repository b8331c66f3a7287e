package domain

import (
	"strconv"
	"strings"
)

// Cursor is a position in one user's changes. The zero value is the beginning.
type Cursor struct {
	Revision int64
	// DeploymentID changes with a restore from backup, after which revisions are used again.
	DeploymentID string
}

// ParseCursor reads the result of Cursor.String. An empty text is the zero Cursor.
func ParseCursor(text string) (Cursor, error) {
	if text == "" {
		return Cursor{}, nil
	}
	revisionText, deploymentID, _ := strings.Cut(text, ".")
	revision, err := strconv.ParseInt(revisionText, 10, 64)
	if err != nil || revision < 0 {
		return Cursor{}, Errorf(CodeInvalidRequest, "since is not a cursor from this server")
	}
	return Cursor{Revision: revision, DeploymentID: deploymentID}, nil
}

func (c Cursor) String() string {
	return strconv.FormatInt(c.Revision, 10) + "." + c.DeploymentID
}

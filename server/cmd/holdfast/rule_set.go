package main

import (
	"fmt"
	"io"
	"os"
	"path/filepath"

	"holdfast/server/internal/rulesets"
)

func runCheckRuleSet(path string, output io.Writer) error {
	ruleSet, err := rulesets.ReadFile(os.DirFS(filepath.Dir(path)), filepath.Base(path))
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	_, err = fmt.Fprintf(output, "%s is a valid rule set: %s\n", path, rulesets.GetKey(ruleSet))
	return err
}

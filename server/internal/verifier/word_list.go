package verifier

import (
	"embed"
	"fmt"
	"strconv"
	"strings"

	"windrow/server/internal/lexicon"
)

//go:embed data/*.txt
var wordLists embed.FS

// readList calls add for each phrase of language, with the fields between the language and the colon.
func readList(name, language string, add func(phrase string, fields []string)) {
	content, err := wordLists.ReadFile("data/" + name + ".txt")
	if err != nil {
		panic(err)
	}
	for _, entry := range lexicon.ParseList(string(content)) {
		fields := strings.Fields(entry.Key)
		if fields[0] != language && fields[0] != anyLanguage {
			continue
		}
		for _, phrase := range entry.Phrases {
			add(phrase, fields[1:])
		}
	}
}

func loadEnglishUnits() map[string]unit {
	units := map[string]unit{}
	readList("units", "en", func(phrase string, fields []string) { units[phrase] = buildUnit(fields) })
	return units
}

func buildUnit(fields []string) unit {
	return unit{dimension: fields[0], scale: mustParseFloat(fields[1])}
}

func mustParseRole(name string) role {
	if rolesByName[name] == 0 {
		panic(fmt.Sprintf("word list has unknown role %q", name))
	}
	return rolesByName[name]
}

func mustParseUnit(name string) unit {
	if unitsByName[name] == (unit{}) {
		panic(fmt.Sprintf("word list has unknown unit %q", name))
	}
	return unitsByName[name]
}

func mustParseFloat(text string) float64 {
	value, err := strconv.ParseFloat(text, 64)
	if err != nil {
		panic(err)
	}
	return value
}

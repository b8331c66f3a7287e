package lexicon

import (
	_ "embed"
	"strings"
)

const (
	// Shorter spelling keys equal those of ordinary words: "senna" and "seno".
	minSpellingKeyLength = 6
	// From this length, a generic name with one wrong vowel is still unambiguous.
	minVowelMaskLength = 8
	maxNameLength      = 30
	// A generic name has at least this many letters besides its stem: "April" is no "-pril".
	minStemRemainderLength = 3
)

var (
	//go:embed data/medications.txt
	medicationList string
	//go:embed data/supplements.txt
	supplementList string
	//go:embed data/medication_stems.txt
	stemList string

	medications = buildMedicationIndex()

	spellingReplacer = strings.NewReplacer("ph", "f", "qu", "c", "h", "", "k", "c", "y", "i")
)

// Medication identifies a drug, whichever of its names was used.
type Medication struct {
	// Name is the English generic name, or the spelling key of a name known only by its stem.
	Name string
	// IsSupplement marks a name that is also a nutrient or a lab test, such as potassium.
	IsSupplement bool
}

type medicationIndex struct {
	byPhrase      PhraseTrie[Medication]
	bySpellingKey map[string]*Medication
	stems         []string
}

func buildMedicationIndex() *medicationIndex {
	index := &medicationIndex{bySpellingKey: map[string]*Medication{}}
	index.addList(medicationList, false)
	index.addList(supplementList, true)
	for _, entry := range ParseList(stemList) {
		for _, stem := range entry.Phrases {
			index.stems = append(index.stems, buildSpellingKey(stem))
		}
	}
	return index
}

func (index *medicationIndex) addList(content string, isSupplement bool) {
	for _, entry := range ParseList(content) {
		medication := Medication{Name: entry.Key, IsSupplement: isSupplement}
		for _, name := range append(entry.Phrases, entry.Key) {
			*index.byPhrase.Insert(SplitWords(name)) = medication
		}
		for _, variant := range listKeyVariants(buildSpellingKey(entry.Key)) {
			index.bySpellingKey[variant] = &medication
		}
	}
}

// MatchMedication returns the medication whose name starts words, which come
// from SplitWords, and the name's length. It returns nil and 0 when there is none.
func MatchMedication(words []string) (medication *Medication, wordCount int) {
	if medication, wordCount = medications.byPhrase.MatchLongest(words); medication != nil {
		return medication, wordCount
	}
	if len(words) == 0 || len(words[0]) < minSpellingKeyLength {
		return nil, 0
	}
	if before, after, hasApostrophe := strings.Cut(words[0], "'"); hasApostrophe {
		// The name is the longer part of "Tylenol's" and of the French "l'amoxicilline".
		if len(after) > len(before) {
			return MatchMedication([]string{after})
		}
		return MatchMedication([]string{before})
	}
	return matchSpellingKey(buildSpellingKey(words[0]))
}

func matchSpellingKey(key string) (medication *Medication, wordCount int) {
	if len(key) < minSpellingKeyLength {
		return nil, 0
	}
	for _, variant := range listKeyVariants(key) {
		if medication = medications.bySpellingKey[variant]; medication != nil {
			return medication, 1
		}
	}
	for _, stem := range medications.stems {
		if len(key) >= len(stem)+minStemRemainderLength && strings.HasSuffix(key, stem) {
			return &Medication{Name: key}, 1
		}
	}
	return nil, 0
}

// buildSpellingKey removes the differences between one generic name's spellings
// in Latin-script languages: amoxicillin, amoxicilina, amoxicilline.
func buildSpellingKey(word string) string {
	key := make([]byte, 0, len(word))
	for _, letter := range []byte(spellingReplacer.Replace(word)) {
		if len(key) == 0 || key[len(key)-1] != letter {
			key = append(key, letter)
		}
	}
	return strings.TrimRight(string(key), "aeo")
}

// listKeyVariants returns key, and key with each vowel masked in turn, so that a
// recognizer's "metforman" shares a variant with "metformin".
func listKeyVariants(key string) []string {
	variants := []string{key}
	if len(key) < minVowelMaskLength || len(key) > maxNameLength {
		return variants
	}
	for index, letter := range key {
		if strings.ContainsRune("aeiou", letter) {
			variants = append(variants, key[:index]+"_"+key[index+1:])
		}
	}
	return variants
}

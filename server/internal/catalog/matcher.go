package catalog

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"
)

// matchRequest is a normalized query against one game's index.
type matchRequest struct {
	words []string
	// setCode restricts the matches to one set unless it is empty.
	setCode string
	// limit is the greatest number of matches to return.
	limit int
}

// matcher holds the working memory of one search. Each index pools its matchers.
type matcher struct {
	index   *gameIndex
	request matchRequest
	results []int32
	// collected holds the same indexes as results, tier the current tier, and operand one of its conditions.
	collected, tier, operand bitset
}

func newMatcher(index *gameIndex) *matcher {
	cardCount := len(index.cards)
	return &matcher{index: index, collected: newBitset(cardCount), tier: newBitset(cardCount), operand: newBitset(cardCount)}
}

// findCards returns the matches of request in the tiers that matchTiers collects, best first.
func (index *gameIndex) findCards(request matchRequest, matchTiers func(*matcher)) []*Card {
	cardIndexes := index.findCardIndexes(request, matchTiers)
	return lo.Map(cardIndexes, func(cardIndex int32, _ int) *Card { return index.cards[cardIndex] })
}

// findNameKeys returns the distinct name keys of the cards that findCards returns, sorted.
func (index *gameIndex) findNameKeys(request matchRequest, matchTiers func(*matcher)) []string {
	matchedKeys := newBitset(len(index.nameKeys))
	for _, cardIndex := range index.findCardIndexes(request, matchTiers) {
		matchedKeys.add(index.nameKeyIndexes[cardIndex])
	}
	var nameKeys []string
	for keyIndex := range matchedKeys.all() {
		nameKeys = append(nameKeys, index.nameKeys[keyIndex])
	}
	return nameKeys
}

func (index *gameIndex) findCardIndexes(request matchRequest, matchTiers func(*matcher)) []int32 {
	if len(request.words) == 0 {
		return nil
	}
	m := index.matchers.Get().(*matcher)
	defer index.matchers.Put(m)
	m.request, m.results = request, m.results[:0]
	clear(m.collected)

	matchTiers(m)
	return slices.Clone(m.results)
}

// matchLiterally collects, in this order: the exact name, the exact name followed by a number, a
// name prefix, and all words with the last as a prefix. One character matches only an exact name.
func (m *matcher) matchLiterally() {
	key := strings.Join(m.request.words, "")
	m.collectPostings(m.index.names.findExact(key))
	if utf8.RuneCountInString(key) == 1 {
		return
	}
	m.collectNameAndNumber(key)
	m.collectPostings(m.index.names.findPrefix(key))
	m.collectAllWords(false)
}

// matchWithTypos collects the names one edit away, then all words with one edit allowed in a word.
func (m *matcher) matchWithTypos() {
	key := strings.Join(m.request.words, "")
	if len(key) < minTypoTermLength {
		return
	}
	clear(m.tier)
	m.index.names.addTypoMatches(m.tier, key)
	m.collectTier()
	m.collectAllWords(true)
}

func (m *matcher) collectPostings(postings []int32) {
	if len(postings) == 0 || m.isFull() {
		return
	}
	clear(m.tier)
	m.tier.addAll(postings)
	m.collectTier()
}

// collectNameAndNumber tries each word boundary of key as the end of the name.
func (m *matcher) collectNameAndNumber(key string) {
	nameLength := 0
	for _, word := range m.request.words[:len(m.request.words)-1] {
		nameLength += len(word)
		numberPostings := m.index.numbers.findExact(key[nameLength:])
		for _, cardIndex := range m.index.names.findExact(key[:nameLength]) {
			if _, hasNumber := slices.BinarySearch(numberPostings, cardIndex); hasNumber {
				m.collectCard(cardIndex)
			}
		}
	}
}

// collectAllWords with allowsTypos corrects the words that no card has, or every word if there is none.
func (m *matcher) collectAllWords(allowsTypos bool) {
	if m.isFull() {
		return
	}
	words := m.request.words
	postingsByWord, hasUnknownWord := make([][]int32, len(words)), false
	for position := range words {
		postingsByWord[position] = m.findWordPostings(position)
		hasUnknownWord = hasUnknownWord || len(postingsByWord[position]) == 0
	}
	if hasUnknownWord && !allowsTypos {
		return
	}
	for position, word := range words {
		if slices.Contains(words[:position], word) {
			continue
		}
		clear(m.operand)
		m.operand.addAll(postingsByWord[position])
		if allowsTypos && (!hasUnknownWord || len(postingsByWord[position]) == 0) {
			m.index.words.addTypoMatches(m.operand, word)
		}
		if position == 0 {
			copy(m.tier, m.operand)
		} else if !m.tier.intersect(m.operand) {
			return
		}
	}
	m.collectTier()
}

// findWordPostings looks up the request's word at position, and the last word as a prefix.
func (m *matcher) findWordPostings(position int) []int32 {
	if position == len(m.request.words)-1 {
		return m.index.words.findPrefix(m.request.words[position])
	}
	return m.index.words.findExact(m.request.words[position])
}

func (m *matcher) collectTier() {
	for cardIndex := range m.tier.all() {
		if m.isFull() {
			return
		}
		m.collectCard(cardIndex)
	}
}

// collectCard appends a card to the results unless it is there already or belongs to another set.
func (m *matcher) collectCard(cardIndex int32) {
	card := m.index.cards[cardIndex]
	isInSet := m.request.setCode == "" || strings.EqualFold(card.SetCode, m.request.setCode)
	if isInSet && !m.isFull() && !m.collected.contains(cardIndex) {
		m.collected.add(cardIndex)
		m.results = append(m.results, cardIndex)
	}
}

func (m *matcher) isFull() bool {
	return len(m.results) >= m.request.limit
}

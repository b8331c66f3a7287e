package httpapi

// mapSlice never returns nil, so an empty list is encoded as [] and not as null.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for i, item := range items {
		converted[i] = convert(item)
	}
	return converted
}

// getValueOrZero reads an optional field of a request.
func getValueOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// omitZeroValue fills an optional field of a reply.
func omitZeroValue[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

package test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/openapi"
)

func TestProfileIsStoredInItsNormalForm(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)

	client.Put("/me", openapi.Profile{
		DisplayName:     " Ana Ortiz ",
		Credential:      openapi.CredentialNP,
		DefaultSetting:  openapi.SettingHospital,
		SpokenLanguages: []string{"es-mx", "EN"},
		OutputLanguage:  "ES",
		AutoDeleteAudio: new(false),
	})

	assert.Equal(t, openapi.User{
		ID:              client.User.ID,
		Email:           leeEmail,
		DisplayName:     "Ana Ortiz",
		Credential:      openapi.CredentialNP,
		DefaultSetting:  openapi.SettingHospital,
		SpokenLanguages: []string{"es-MX", "en"},
		OutputLanguage:  "es",
		AutoDeleteAudio: false,
		CreatedAt:       client.User.CreatedAt,
	}, Decode[openapi.User](t, client.Get("/me")))
}

func TestOmittedAutoDeleteAudioKeepsItsValue(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)

	for _, expected := range []bool{false, true} {
		client.Put("/me", overrideProperties(t, BuildProfile(), jsonObject{"autoDeleteAudio": expected}))

		user := Decode[openapi.User](t, client.Put("/me", BuildProfile()))

		assert.Equal(t, expected, user.AutoDeleteAudio)
	}
}

func TestProfileUpdateCannotChangeTheAddress(t *testing.T) {
	t.Parallel()
	body := overrideProperties(t, BuildProfile(), jsonObject{"email": ortizEmail})

	user := Decode[openapi.User](t, signInToNewServer(t).Put("/me", body))

	assert.Equal(t, leeEmail, user.Email)
}

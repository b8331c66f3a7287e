// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"math"
	"net/netip"
	"strings"

	"github.com/redis/go-redis/v9"
)

const minJWTSecretSizeBytes = 32

// Config is the production server's configuration.
type Config struct {
	SMTP
	LLM
	HTTPPort            int      `env:"PORT" envDefault:"8080"`
	DatabaseURL         string   `env:"DATABASE_URL,notEmpty"`
	RedisURL            string   `env:"REDIS_URL,notEmpty"`
	JWTSecret           string   `env:"JWT_SECRET,notEmpty"`
	SpeechModelStore    string   `env:"SPEECH_MODEL_STORE,notEmpty"`
	AllowedEmailDomains []string `env:"ALLOWED_EMAIL_DOMAINS"`
	TrustedProxies      []string `env:"TRUSTED_PROXIES"`
}

// Load reads environment, which has the form of os.Environ. Its error names each
// missing or invalid variable, and quotes no secret.
func Load(environment []string) (Config, error) {
	config, err := parseEnvironment[Config](environment)
	if err != nil {
		return Config{}, err
	}
	config.normalize()
	return config, config.validate()
}

func (c *Config) normalize() {
	c.applyDefaultPort()
	c.TrustedProxies = trimItems(c.TrustedProxies)
	c.AllowedEmailDomains = trimItems(c.AllowedEmailDomains)
	for i, domain := range c.AllowedEmailDomains {
		c.AllowedEmailDomains[i] = strings.ToLower(strings.TrimPrefix(domain, "@"))
	}
}

func (c *Config) validate() error {
	errs := []error{validatePort("PORT", c.HTTPPort), c.SMTP.validate(), c.LLM.validate()}
	if _, err := redis.ParseURL(c.RedisURL); err != nil {
		errs = append(errs, errors.New("REDIS_URL must be a redis://, rediss:// or unix:// URL"))
	}
	if len(c.JWTSecret) < minJWTSecretSizeBytes {
		errs = append(errs, fmt.Errorf("JWT_SECRET must have at least %d bytes", minJWTSecretSizeBytes))
	}
	for _, domain := range c.AllowedEmailDomains {
		if domain == "" || strings.ContainsAny(domain, "@*;/ ") {
			errs = append(errs, fmt.Errorf("ALLOWED_EMAIL_DOMAINS item %q is not one domain name", domain))
		}
	}
	for _, proxy := range c.TrustedProxies {
		if !isAddressOrPrefix(proxy) {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXIES item %q is not an IP address or a CIDR range", proxy))
		}
	}
	return errors.Join(errs...)
}

func validatePort(variableName string, port int) error {
	if port < 1 || port > math.MaxUint16 {
		return fmt.Errorf("%s %d is not between 1 and %d", variableName, port, math.MaxUint16)
	}
	return nil
}

func isAddressOrPrefix(text string) bool {
	_, addressError := netip.ParseAddr(text)
	_, prefixError := netip.ParsePrefix(text)
	return addressError == nil || prefixError == nil
}

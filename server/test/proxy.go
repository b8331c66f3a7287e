package test

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// Proxy forwards connections to a service, so that a test can cause an outage without stopping it.
type Proxy struct {
	// URL is the service's URL with the proxy's address.
	URL string

	mutex   sync.Mutex
	isDown  bool
	clients []net.Conn
}

// StartDatabaseProxy returns a Proxy whose URL can replace DatabaseURL.
func (d *Deployment) StartDatabaseProxy() *Proxy {
	d.t.Helper()
	config := d.Pool.Config().ConnConfig
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	return startProxy(d.t, d.DatabaseURL, network, address)
}

// StartRedisProxy returns a Proxy whose URL can replace RedisURL.
func (d *Deployment) StartRedisProxy() *Proxy {
	d.t.Helper()
	options, err := redis.ParseURL(d.RedisURL)
	require.NoError(d.t, err)
	return startProxy(d.t, d.RedisURL, options.Network, options.Addr)
}

func startProxy(t testing.TB, serviceURL, network, address string) *Proxy {
	t.Helper()
	proxyURL, err := url.Parse(serviceURL)
	require.NoError(t, err)
	listener := listenOnLoopback(t)
	proxyURL.Host = listener.Addr().String()
	// A PostgreSQL URL can also give its address in the query.
	query := proxyURL.Query()
	query.Del("host")
	query.Del("port")
	proxyURL.RawQuery = query.Encode()

	proxy := &Proxy{URL: proxyURL.String()}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.StartOutage()
	})
	go proxy.acceptConnections(listener, network, address)
	return proxy
}

// StartOutage closes the open connections, and each new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for _, client := range p.clients {
		_ = client.Close()
	}
	p.clients = nil
}

// EndOutage forwards new connections again.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}

func (p *Proxy) acceptConnections(listener net.Listener, network, address string) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		p.mutex.Lock()
		if p.isDown {
			_ = client.Close()
		} else {
			p.clients = append(p.clients, client)
			go forwardConnection(client, network, address)
		}
		p.mutex.Unlock()
	}
}

func forwardConnection(client net.Conn, network, address string) {
	defer client.Close()
	service, err := net.Dial(network, address)
	if err != nil {
		return
	}
	go func() {
		defer service.Close()
		_, _ = io.Copy(service, client)
	}()
	_, _ = io.Copy(client, service)
}

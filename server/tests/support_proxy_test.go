package tests

import (
	"bytes"
	"io"
	"net"
	"sync/atomic"
	"testing"
)

type proxyFault int32

const (
	faultNone proxyFault = iota
	// faultDisconnect closes a connection as soon as it carries data.
	faultDisconnect
	// faultDropPackets keeps connections open and discards their data.
	faultDropPackets
	// faultDropCommitResponse forwards COMMIT and closes the connection when MySQL confirms it.
	faultDropCommitResponse
)

// databaseProxy is a TCP proxy that injects faults between the server and MySQL.
type databaseProxy struct {
	fault atomic.Int32
}

func (p *databaseProxy) setFault(fault proxyFault) {
	p.fault.Store(int32(fault))
}

func startServerBehindProxy(t *testing.T, environment ...string) (*testServer, *databaseProxy) {
	t.Helper()
	store := newStorage(t)
	listener := listenOnFreePort(t)
	t.Cleanup(func() { listener.Close() })

	proxy := new(databaseProxy)
	go func() {
		for {
			downstream, err := listener.Accept()
			if err != nil {
				return
			}
			upstream, err := new(net.Dialer).DialContext(t.Context(), store.dsn.Net, store.dsn.Addr)
			if err != nil {
				downstream.Close()
				continue
			}
			commitSent := new(atomic.Bool)
			go proxy.forwardData(upstream, downstream, commitSent)
			go proxy.forwardData(downstream, upstream, commitSent)
		}
	}()

	proxiedDSN := store.dsn.Clone()
	proxiedDSN.Net, proxiedDSN.Addr = "tcp", listener.Addr().String()
	return startServerOnStorage(t, store, append(environment, "MYSQL_DSN="+proxiedDSN.FormatDSN())...), proxy
}

func (p *databaseProxy) forwardData(destination io.WriteCloser, source io.ReadCloser, commitSent *atomic.Bool) {
	defer destination.Close()
	defer source.Close()
	buffer := make([]byte, 32<<10)
	for {
		byteCount, err := source.Read(buffer)
		fault := proxyFault(p.fault.Load())
		if err != nil || fault == faultDisconnect || commitSent.Load() {
			return
		}
		if fault == faultDropPackets {
			continue
		}
		if fault == faultDropCommitResponse && bytes.HasSuffix(buffer[:byteCount], []byte("COMMIT")) {
			commitSent.Store(true)
		}
		if _, err := destination.Write(buffer[:byteCount]); err != nil {
			return
		}
	}
}

// Command amberline runs and administers the Amberline server. See docs/deployment.md.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"amberline/server/internal/app"
)

const usage = `Usage: amberline COMMAND

Commands:
  migrate                              Bring the database schema up to date
  serve                                Run the server
  create-dispatcher --email E --name N Add a dispatcher
  reset-dispatcher-password --email E  Set a password, enable the dispatcher and end its sessions
  disable-dispatcher --email E         Refuse a dispatcher's sign-ins and end its sessions

Settings come from the environment, and passwords from standard input.`

// invocation is one run of the program.
type invocation struct {
	command     string
	arguments   []string
	environment map[string]string
	input       io.Reader
	output      io.Writer
}

func main() {
	if len(os.Args) < 2 {
		fmt.Fprintln(os.Stderr, usage)
		os.Exit(2)
	}
	err := invocation{
		command:     os.Args[1],
		arguments:   os.Args[2:],
		environment: env.ToMap(os.Environ()),
		input:       os.Stdin,
		output:      os.Stdout,
	}.run(context.Background())
	if errors.Is(err, flag.ErrHelp) {
		fmt.Println(usage)
		return
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "amberline:", err)
		os.Exit(1)
	}
}

func (i invocation) run(ctx context.Context) error {
	switch i.command {
	case "serve":
		ctx, stop := signal.NotifyContext(ctx, os.Interrupt, syscall.SIGTERM)
		defer stop()
		return i.serve(ctx)
	case "migrate":
		return i.migrate(ctx)
	case "create-dispatcher":
		return i.createDispatcher(ctx)
	case "reset-dispatcher-password":
		return i.resetDispatcherPassword(ctx)
	case "disable-dispatcher":
		return i.disableDispatcher(ctx)
	case "help", "-h", "--help":
		return flag.ErrHelp
	default:
		return fmt.Errorf("unknown command %q\n\n%s", i.command, usage)
	}
}

func (i invocation) migrate(ctx context.Context) error {
	if _, err := i.parseFlags(); err != nil {
		return err
	}
	databaseURL, err := i.getDatabaseURL()
	if err != nil {
		return err
	}
	if err := app.Migrate(ctx, databaseURL); err != nil {
		return err
	}
	return i.printLine("The database schema is up to date.")
}

// parseFlags returns the values of the named flags, which are all required and the only ones allowed.
func (i invocation) parseFlags(names ...string) (map[string]string, error) {
	flags := flag.NewFlagSet(i.command, flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	for _, name := range names {
		flags.String(name, "", "")
	}
	if err := flags.Parse(i.arguments); err != nil {
		return nil, err
	}
	if flags.NArg() > 0 {
		return nil, fmt.Errorf("unexpected argument %q; quote a value that has spaces", flags.Arg(0))
	}
	values := map[string]string{}
	for _, name := range names {
		if values[name] = flags.Lookup(name).Value.String(); values[name] == "" {
			return nil, fmt.Errorf("%s needs --%s", i.command, name)
		}
	}
	return values, nil
}

func (i invocation) getDatabaseURL() (string, error) {
	databaseURL := i.environment["DATABASE_URL"]
	if databaseURL == "" {
		return "", errors.New("DATABASE_URL is required")
	}
	return databaseURL, nil
}

func (i invocation) printLine(text string) error {
	_, err := fmt.Fprintln(i.output, text)
	return err
}

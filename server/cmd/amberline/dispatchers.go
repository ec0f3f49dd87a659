package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"os"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/term"

	"amberline/server/internal/app"
	"amberline/server/internal/database"
	"amberline/server/internal/dispatcher"
)

func (i invocation) createDispatcher(ctx context.Context) error {
	flags, err := i.parseFlags("email", "name")
	if err != nil {
		return err
	}
	return i.withDispatchers(ctx, "Created "+flags["email"]+".", func(dispatchers *dispatcher.Service) error {
		password, err := i.readPassword()
		if err != nil {
			return err
		}
		_, err = dispatchers.Create(ctx, flags["email"], flags["name"], password)
		return err
	})
}

func (i invocation) resetDispatcherPassword(ctx context.Context) error {
	flags, err := i.parseFlags("email")
	if err != nil {
		return err
	}
	return i.withDispatchers(ctx, "Reset the password of "+flags["email"]+".", func(dispatchers *dispatcher.Service) error {
		password, err := i.readPassword()
		if err != nil {
			return err
		}
		return dispatchers.ResetPassword(ctx, flags["email"], password)
	})
}

func (i invocation) disableDispatcher(ctx context.Context) error {
	flags, err := i.parseFlags("email")
	if err != nil {
		return err
	}
	return i.withDispatchers(ctx, "Disabled "+flags["email"]+".", func(dispatchers *dispatcher.Service) error {
		return dispatchers.Disable(ctx, flags["email"])
	})
}

// withDispatchers connects to the database, runs change, and prints successMessage if that succeeds.
func (i invocation) withDispatchers(ctx context.Context, successMessage string, change func(*dispatcher.Service) error) error {
	databaseURL, err := i.getDatabaseURL()
	if err != nil {
		return err
	}
	const maxConnections = 2
	db, err := app.OpenDatabase(ctx, databaseURL, maxConnections)
	if err != nil {
		return err
	}
	if err := errors.Join(change(dispatcher.NewService(db, bcrypt.DefaultCost)), database.Close(db)); err != nil {
		return err
	}
	return i.printLine(successMessage)
}

// readPassword returns the first line of standard input. A terminal does not echo it.
func (i invocation) readPassword() (string, error) {
	if file, ok := i.input.(*os.File); ok && term.IsTerminal(int(file.Fd())) {
		fmt.Fprint(os.Stderr, "Password: ")
		defer fmt.Fprintln(os.Stderr)
		password, err := term.ReadPassword(int(file.Fd()))
		return string(password), err
	}
	lines := bufio.NewScanner(i.input)
	lines.Scan()
	return lines.Text(), lines.Err()
}

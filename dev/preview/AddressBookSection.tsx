import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FakeContact } from '../fakes/fakeContactDatabase.ts';
import type { FakeServices } from '../fakes/fakeServices.ts';
import { PanelSection } from './PanelSection.tsx';

function ContactItem({ contact, onDelete }: { contact: FakeContact; onDelete: () => void }): ReactElement {
    return (
        <li aria-label={contact.name}>
            <p>
                <b>{contact.name}</b>
            </p>
            {contact.entries.map((entry) => (
                <p key={entry.id}>
                    <small>{entry.label}</small> {entry.value}
                </p>
            ))}
            {contact.note && (
                <p>
                    <small>Note</small> {contact.note}
                </p>
            )}
            <button aria-label={`Delete contact ${contact.name}`} onClick={onDelete}>
                Delete contact
            </button>
        </li>
    );
}

export function AddressBookSection({ services }: { services: FakeServices }): ReactElement {
    const { addressBook, appState } = services;
    const { contacts } = useStore(addressBook.store);
    const [name, setName] = useState('');
    const [value, setValue] = useState('');

    // A phone's user leaves the app to edit a contact, and the app scans the contacts when they return.
    function editInContactsApp(edit: () => void): void {
        appState.setForeground(false);
        edit();
        appState.setForeground(true);
    }

    function addContact(): void {
        addressBook.insertContact({
            name,
            entries: [{ kind: value.includes('@') ? 'email' : 'phone', label: 'home', value }],
        });
        setName('');
        setValue('');
    }

    return (
        <PanelSection title="Address book">
            {contacts.length === 0 && <small>No contacts</small>}
            <ul>
                {contacts.map((contact) => (
                    <ContactItem
                        key={contact.id}
                        contact={contact}
                        onDelete={() => editInContactsApp(() => addressBook.deleteContact(contact.id))}
                    />
                ))}
            </ul>
            <input
                aria-label="Contact name"
                placeholder="Contact name"
                value={name}
                onChange={(event) => setName(event.target.value)}
            />
            <input
                aria-label="Contact number or e-mail"
                placeholder="Contact number or e-mail"
                value={value}
                onChange={(event) => setValue(event.target.value)}
            />
            <div className="actions">
                <button disabled={!name || !value} onClick={() => editInContactsApp(addContact)}>
                    Add contact
                </button>
            </div>
        </PanelSection>
    );
}

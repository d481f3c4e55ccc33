import { act, renderHook, screen, userEvent, waitFor } from '@testing-library/react-native';
import { NetworkError } from '../../src/api/errors.ts';
import { UiProvider } from '../../src/components/UiProvider.tsx';
import { ErrorDialog } from '../../src/providers/ErrorDialog.tsx';
import { useApiMutation } from '../../src/runtime/useApiMutation.ts';
import { useApiQuery } from '../../src/runtime/useApiQuery.ts';
import { useEnqueueWrite } from '../../src/runtime/useEnqueueWrite.ts';
import { ServicesContext } from '../../src/services/servicesContext.ts';
import { SAMPLE_FIELDS } from '../support/factories.ts';
import { startPhone } from '../support/startPhone.ts';

const LINK_INVITE = { body: { kind: 'link' } };

function renderPhoneHook({ services }, useHook, initialProps) {
    function Wrapper({ children }) {
        return (
            <ServicesContext value={services}>
                <UiProvider>
                    {children}
                    <ErrorDialog />
                </UiProvider>
            </ServicesContext>
        );
    }

    return renderHook(useHook, { wrapper: Wrapper, initialProps });
}

function useInvitePreview(code) {
    return useApiQuery('previewInvite', { params: { code } }, { isEnabled: code !== '' });
}

describe('useApiQuery', () => {
    test('loads again on reconnect', async () => {
        const phone = await startPhone({ isOnline: false });
        const { result } = await renderPhoneHook(phone, useInvitePreview, 'ABC');
        await waitFor(() => expect(result.current.error).toBeInstanceOf(NetworkError));

        await act(() => phone.services.connectivity.setOnline(true));

        await waitFor(() => expect(result.current).toMatchObject({ data: { firstName: 'Erik' }, error: null }));
    });

    test('drops the result for an earlier input', async () => {
        const phone = await startPhone();
        const { result, rerender } = await renderPhoneHook(phone, useInvitePreview, 'ABC');
        await waitFor(() => expect(result.current.data).toBeDefined());
        phone.stub.setFaults({ previewInvite: { errorCode: 'code_expired' } });

        await rerender('XYZ');

        await waitFor(() => expect(result.current).toMatchObject({ data: undefined, error: { code: 'code_expired' } }));
    });

    test('is idle while it is disabled', async () => {
        const { result } = await renderPhoneHook(await startPhone(), useInvitePreview, '');

        expect(result.current).toMatchObject({ data: undefined, error: null, isLoading: false });
    });
});

describe('useApiMutation', () => {
    test('offers a retry after a lost response, with the same idempotency key', async () => {
        const phone = await startPhone();
        const { result } = await renderPhoneHook(phone, useApiMutation);
        phone.stub.setFaults({ createInvite: { isResponseDropped: true } });
        const mutation = result.current('createInvite', LINK_INVITE);
        const retryButton = await screen.findByRole('button', { name: 'Try again' });
        phone.stub.setFaults({});

        await userEvent.press(retryButton);

        await expect(mutation).resolves.toMatchObject({ data: { kind: 'link' } });
        const [first, second] = phone.stub.getRequests('createInvite');
        expect(second.idempotencyKey).toBe(first.idempotencyKey);
    });

    test('explains a refusal, and resolves to null', async () => {
        const phone = await startPhone();
        const { result } = await renderPhoneHook(phone, useApiMutation);
        phone.stub.setFaults({ createInvite: { errorCode: 'limit_exceeded' } });

        const outcome = await act(() => result.current('createInvite', LINK_INVITE));

        expect(outcome).toBeNull();
        expect(await screen.findByText(/You have reached a limit/)).toBeOnTheScreen();
    });
});

test('useEnqueueWrite resolves to false and opens the dialog when the write cannot be stored', async () => {
    const phone = await startPhone();
    const { result } = await renderPhoneHook(phone, useEnqueueWrite);
    jest.spyOn(phone.services.keyValueStorage, 'setItems').mockRejectedValue(new Error('The disk is full'));

    const isQueued = await act(() => result.current('deleteField', { params: SAMPLE_FIELDS.email, query: {} }));

    expect(isQueued).toBe(false);
    expect(await screen.findByText('That didn’t work')).toBeOnTheScreen();
});

import path from 'node:path';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const MACOS_PATHS = [
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const WINDOWS_PATHS = [process.env.LOCALAPPDATA, process.env.PROGRAMFILES, process.env['PROGRAMFILES(X86)']]
    .filter((directory) => directory !== undefined)
    .flatMap((directory) => [
        path.join(directory, 'Chromium/Application/chrome.exe'),
        path.join(directory, 'Google/Chrome/Application/chrome.exe'),
    ]);

export function findChromium(): string {
    const configuredPath = process.env.CHROMIUM_PATH;
    const candidates = configuredPath ? [configuredPath] : [...COMMAND_NAMES, ...MACOS_PATHS, ...WINDOWS_PATHS];
    const executablePath = candidates.map((candidate) => which.sync(candidate, { nothrow: true })).find(Boolean);

    if (!executablePath) {
        throw new Error(
            configuredPath
                ? `CHROMIUM_PATH=${configuredPath} is not an executable file. Set it to the Chromium executable.`
                : 'Chromium was not found. Install Chromium or Google Chrome, or set CHROMIUM_PATH to its executable.'
        );
    }

    return executablePath;
}

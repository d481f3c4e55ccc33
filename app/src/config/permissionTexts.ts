/** What iOS shows in its permission prompts. The system reads these from the app package, not from i18next. */
export const PERMISSION_TEXTS = {
    en: {
        NSCameraUsageDescription:
            'Ambocard uses the camera to scan the QR code of someone you want to swap cards with.',
        NSContactsUsageDescription:
            'Ambocard adds your relations to your contacts and keeps their details up to date. Your contacts are never uploaded.',
        NSLocationWhenInUseUsageDescription:
            'Ambocard uses your location while you choose to be visible, to find members within 100 m. They never see where you are.',
    },
    sv: {
        NSCameraUsageDescription: 'Ambocard använder kameran för att skanna QR-koden hos den du vill byta kort med.',
        NSContactsUsageDescription:
            'Ambocard lägger till dina relationer i dina kontakter och håller deras uppgifter aktuella. Dina kontakter laddas aldrig upp.',
        NSLocationWhenInUseUsageDescription:
            'Ambocard använder din plats medan du väljer att vara synlig, för att hitta medlemmar inom 100 m. De ser aldrig var du är.',
    },
};

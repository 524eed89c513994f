export const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subrahmanyam Chandrasekhar Rao';
export const LONG_TRIP_NAME = 'Leh, Nubra and Pangong with the whole family, for Dadi at 80';

"""The words that dealers type for a make, fuel, gearbox or body type, after `normalize_text`.

The languages are English, German, French, Dutch, Spanish, Italian and Polish.
"""

SYNONYMS_BY_TERM = {
    "volkswagen": "vw",
    "mercedes": "mb merco merce merol",
    "chevrolet": "chevy",
    "class": "klasse classe clase klasa",
    "series": "serie seria reeks reihe",
    "petrol": "gasoline benzin benziner essence benzine gasolina benzina benzyna benzynowy",
    "diesel": "gazole gasoil gasoleo gasolio dizel",
    "hybrid": "hev hybride hibrido hibrida ibrido ibrida hybryda hybrydowy",
    "plugin": "plug phev rechargeable enchufable ricaricabile",
    "electric": (
        "ev bev elektro elektroauto elektrisch elektrische electrique electrico electrica elettrico "
        "elettrica elektryczny elektryk"
    ),
    "lpg": "autogas flussiggas gpl glp gaz",
    "cng": "erdgas gnv gnc aardgas metano",
    "manual": "schaltgetriebe schalter schaltung manuell manuelle bvm handgeschakeld manuale manualna",
    "automatic": (
        "auto automatik automatikgetriebe automatique bva automaat automatico automatica automat "
        "automatyczna dsg dct edc cvt pdk tronic stronic tiptronic steptronic geartronic powershift"
    ),
    "estate": (
        "wagon kombi combi break stationwagen stationwagon station familiar ranchera familiare "
        "avant touring variant turnier sw"
    ),
    "saloon": "sedan limousine limo berline berlina limuzyna",
    "hatchback": "hatch schragheck fliessheck kleinwagen compacte citadine compacto utilitario utilitaria",
    "suv": "gelandewagen terreinwagen todoterreno fuoristrada terenowy crossover",
    "van": (
        "transporter kastenwagen lieferwagen nutzfahrzeug fourgon fourgonnette utilitaire camionnette "
        "bestelwagen bestelbus bestelauto bedrijfswagen furgoneta furgon furgone dostawczy"
    ),
    "mpv": "minivan kleinbus grossraumlimousine monospace monovolumen monovolume",
    "convertible": "cabrio cabriolet kabrio kabriolet roadster decapotable descapotable decappottabile",
}

TERM_BY_SYNONYM = {
    synonym: term for term, synonyms in SYNONYMS_BY_TERM.items() for synonym in synonyms.split()
}

# Beside this make, the word is the model and neither a year nor a synonym.
MAKE_BY_AMBIGUOUS_MODEL = {"2008": "peugeot", "transporter": "volkswagen"}

# Words that only accompany a meaningful one, as in "plug in hybrid" or "boîte automatique".
STOP_WORDS = {"in", "de", "boite", "cambio", "skrzynia", "getriebe", "bj", "baujahr", "bouwjaar", "rocznik"}

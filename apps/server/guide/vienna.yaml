name: Vienna
aliases: [Wien]
country: AT
center: [48.2082, 16.373]
timeZone: Europe/Vienna
currency: EUR
airports: [VIE]
getAround: transit
base: { name: Innere Stadt, at: [48.207, 16.371] }
costs: { lunch: 18, dinner: 35, transitRide: 3.2, taxiKm: 1.8, room: 160 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Schönbrunn Palace, wiki: Schönbrunn Palace, at: [48.1848, 16.3122], area: Schönbrunn, kind: palace, minutes: 170, hours: "08:30-17:00", fee: 38, indoor: true, kids: true, best: morning, note: "Tour the Habsburg state rooms, then climb through the free park to the Gloriette." }
  - { name: St. Stephen's Cathedral, wiki: "St. Stephen's Cathedral, Vienna", at: [48.2085, 16.3731], area: Innere Stadt, kind: worship, minutes: 55, hours: "13:00-16:30", indoor: true, kids: false, note: "See the carved pulpit, then ride up the north tower beside the tiled roof." }
  - { name: Upper Belvedere, wiki: "Belvedere, Vienna", at: [48.1915, 16.3809], area: Belvedere, kind: gallery, minutes: 110, hours: "09:00-18:00", fee: 23, indoor: true, kids: false, note: "Klimt's Kiss in Prince Eugene's summer palace, above terraced gardens." }
  - { name: Hofburg, wiki: Hofburg, at: [48.207, 16.3655], area: Hofburg, kind: palace, minutes: 100, hours: "09:00-17:30", fee: 20, indoor: true, kids: false, note: "The Sisi Museum and the apartments where she and Franz Joseph lived." }
  - { name: Kunsthistorisches Museum, wiki: Kunsthistorisches Museum, at: [48.2037, 16.3617], area: Museum Quarter, kind: gallery, minutes: 160, hours: "10:00-18:00", closed: [mon], fee: 23, indoor: true, kids: false, note: "The largest group of Bruegels anywhere, and Cellini's gold salt cellar." }
  - { name: Vienna State Opera, wiki: Vienna State Opera, at: [48.203, 16.3691], area: Karlsplatz, kind: theatre, minutes: 50, indoor: true, kids: false, note: "Take a 40-minute tour, or buy standing room on the day." }
  - { name: Prater, wiki: Wiener Riesenrad, at: [48.2167, 16.3959], area: Leopoldstadt, kind: amusement, minutes: 100, hours: "11:00-20:00", indoor: false, kids: true, note: "Ride the Ferris wheel of 1897; the funfair is free to enter and paid by ride." }
  - { name: Naschmarkt, wiki: Naschmarkt, at: [48.1985, 16.363], area: Karlsplatz, kind: market, minutes: 55, hours: "09:00-18:00", closed: [sun], fee: 0, indoor: false, kids: false, note: "Food stalls below Otto Wagner's tiled houses, with a Saturday flea market." }
  - { name: State Hall, wiki: Austrian National Library, at: [48.2062, 16.3668], area: Hofburg, kind: landmark, minutes: 35, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Baroque library with walnut galleries and globes under a frescoed dome." }
  - { name: Albertina, wiki: Albertina, at: [48.2046, 16.3682], area: Hofburg, kind: gallery, minutes: 100, hours: "10:00-18:00", fee: 20, indoor: true, kids: false, note: "Monet to Picasso, changing print shows and silk-lined state rooms." }
  - { name: Karlskirche, wiki: Karlskirche, at: [48.1982, 16.3719], area: Karlsplatz, kind: worship, minutes: 40, hours: "12:00-18:00", fee: 9.5, indoor: true, kids: false, note: "Two Roman-style columns flank an oval dome mirrored in a pool." }
  - { name: Leopold Museum, wiki: Leopold Museum, at: [48.2026, 16.3591], area: Museum Quarter, kind: gallery, minutes: 100, hours: "10:00-18:00", closed: [tue], fee: 19, indoor: true, kids: false, note: "Schiele and the Vienna of 1900, in the MuseumsQuartier courtyard." }
  - { name: Imperial Treasury, wiki: "Imperial Treasury, Vienna", at: [48.2068, 16.3656], area: Hofburg, kind: museum, minutes: 70, hours: "09:00-17:30", closed: [tue], fee: 18, indoor: true, kids: false, note: "The Holy Roman Empire's crown, coronation robes and a giant emerald." }
  - { name: Graben, wiki: "Graben, Vienna", at: [48.2087, 16.3695], area: Innere Stadt, kind: street, minutes: 30, fee: 0, indoor: false, kids: false, note: "Pass the plague column and turn down Kohlmarkt towards the palace dome." }
  - { name: Schönbrunn Zoo, wiki: Tiergarten Schönbrunn, at: [48.1822, 16.3028], area: Schönbrunn, kind: zoo, minutes: 180, hours: "09:00-16:30", fee: 29, indoor: false, kids: true, note: "The oldest zoo still open, with pandas near an imperial breakfast pavilion." }
  - { name: Natural History Museum, wiki: "Natural History Museum, Vienna", at: [48.2052, 16.3598], area: Museum Quarter, kind: museum, minutes: 120, hours: "09:00-18:00", closed: [tue], fee: 18, indoor: true, kids: true, note: "The Venus of Willendorf, meteorites and a moving allosaurus." }
  - { name: Hundertwasserhaus, wiki: Hundertwasserhaus, at: [48.2073, 16.394], area: Landstrasse, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: true, note: "Council flats with wavy floors and rooftop trees, seen from the street." }
  - { name: Spanish Riding School, wiki: Spanish Riding School, at: [48.2073, 16.3668], area: Hofburg, kind: theatre, minutes: 70, closed: [mon], indoor: true, kids: false, best: morning, note: "Watch Lipizzaners at morning exercise; check dates, as they take summer leave." }
  - { name: Vienna City Hall, wiki: Vienna City Hall, at: [48.2108, 16.3573], area: Ringstrasse, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: false, note: "Neo-Gothic towers over a square used for markets, skating and summer films." }
  - { name: Wien Museum, wiki: Vienna Museum, at: [48.1992, 16.3731], area: Karlsplatz, kind: museum, minutes: 100, hours: "10:00-18:00", closed: [mon], fee: 0, indoor: true, kids: true, note: "The city's story from Roman camp onward, with a free terrace." }
  - { name: Secession Building, wiki: Secession Building, at: [48.2004, 16.3658], area: Karlsplatz, kind: gallery, minutes: 40, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Klimt's Beethoven Frieze lies beneath the dome of gold leaves." }
  - { name: St. Peter's Church, wiki: "Peterskirche, Vienna", at: [48.2094, 16.37], area: Innere Stadt, kind: worship, minutes: 20, hours: "09:00-19:00", fee: 0, indoor: true, kids: false, note: "Gilded oval interior with free organ recitals on most afternoons." }
  - { name: Imperial Crypt, wiki: Imperial Crypt, at: [48.2056, 16.3702], area: Innere Stadt, kind: worship, minutes: 40, hours: "10:00-18:00", indoor: true, kids: false, note: "Some 150 Habsburgs, in coffins from plain copper to baroque excess." }
  - { name: Stadtpark, wiki: "Stadtpark, Vienna", at: [48.2045, 16.38], area: Landstrasse, kind: park, minutes: 30, fee: 0, indoor: false, kids: true, note: "The golden Johann Strauss plays beside ponds and river terraces." }
  - { name: Austrian Parliament, wiki: Austrian Parliament Building, at: [48.2081, 16.3586], area: Ringstrasse, kind: landmark, minutes: 65, closed: [sun], fee: 0, indoor: true, kids: false, note: "Free tours of the Greek Revival chambers; register online and bring ID." }
  - { name: Volksgarten, wiki: "Volksgarten, Vienna", at: [48.208, 16.3615], area: Ringstrasse, kind: garden, minutes: 25, hours: "07:00-17:30", fee: 0, indoor: false, kids: false, note: "Hundreds of rose varieties around a small copy of an Athenian temple." }
  - { name: House of Music, wiki: Haus der Musik, at: [48.204, 16.3731], area: Innere Stadt, kind: museum, minutes: 90, hours: "10:00-22:00", indoor: true, kids: true, note: "Play with sound and conduct a virtual Vienna Philharmonic." }
  - { name: Mozarthaus, wiki: Mozarthaus Vienna, at: [48.2081, 16.375], area: Innere Stadt, kind: museum, minutes: 60, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "The flat in which he wrote The Marriage of Figaro." }
  - { name: MAK, wiki: "Museum of Applied Arts, Vienna", at: [48.2076, 16.3816], area: Landstrasse, kind: museum, minutes: 85, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Thonet chairs, Wiener Werkstätte silver and Klimt's mosaic designs." }
  - { name: Sigmund Freud Museum, wiki: "Sigmund Freud Museum (Vienna)", at: [48.2186, 16.3631], area: Alsergrund, kind: museum, minutes: 60, hours: "10:00-18:00", closed: [tue], indoor: true, kids: false, note: "His home and practice for 47 years; the couch went with him to London." }
  - { name: Judenplatz, wiki: Judenplatz, at: [48.2117, 16.3695], area: Innere Stadt, kind: square, minutes: 20, fee: 0, indoor: false, kids: false, note: "Whiteread's sealed library stands over the remains of a medieval synagogue." }
  - { name: KunstHausWien, wiki: KunstHausWien, at: [48.2111, 16.3933], area: Landstrasse, kind: gallery, minutes: 70, hours: "10:00-18:00", indoor: true, kids: true, note: "Hundertwasser's paintings, and a chance to walk on his uneven floors." }
  - { name: Votive Church, wiki: "Votivkirche, Vienna", at: [48.2153, 16.3587], area: Alsergrund, kind: worship, minutes: 25, closed: [mon], fee: 0, indoor: true, kids: false, note: "Openwork spires raised in thanks for the emperor's escape from a knife." }
  - { name: Danube Tower, wiki: Donauturm, at: [48.2403, 16.4101], area: Donaustadt, kind: viewpoint, minutes: 70, hours: "10:00-21:00", indoor: false, kids: true, best: sunset, note: "A deck 150 metres up, with a slide on the outside." }
  - { name: Central Cemetery, wiki: Vienna Central Cemetery, at: [48.1525, 16.44], area: Simmering, kind: park, minutes: 90, hours: "08:00-17:00", fee: 0, indoor: false, kids: false, note: "Enter by gate 2 for Beethoven, Schubert and Brahms." }
  - { name: Kahlenberg, wiki: Kahlenberg, at: [48.2761, 16.3333], area: Döbling, kind: viewpoint, minutes: 110, fee: 0, indoor: false, kids: false, note: "Take bus 38A up and walk down through vineyards to the wine taverns." }
  - { name: Haus des Meeres, wiki: Haus des Meeres, at: [48.1976, 16.3529], area: Mariahilf, kind: aquarium, minutes: 110, hours: "09:00-20:00", indoor: true, kids: true, note: "Sharks and free-roaming monkeys inside a wartime flak tower." }
  - { name: Museum of Military History, wiki: "Museum of Military History, Vienna", at: [48.1853, 16.3875], area: Belvedere, kind: museum, minutes: 100, hours: "09:00-17:00", indoor: true, kids: false, note: "Ottoman tents and the car in which Franz Ferdinand was shot." }
  - { name: Technical Museum, wiki: Vienna Technical Museum, at: [48.1909, 16.3181], area: Schönbrunn, kind: museum, minutes: 140, hours: "10:00-18:00", indoor: true, kids: true, note: "Locomotives, a mock mine and play areas for small children." }
  - { name: Spittelberg, wiki: Spittelberg, at: [48.2033, 16.3548], area: Museum Quarter, kind: neighbourhood, minutes: 35, fee: 0, indoor: false, kids: false, note: "Biedermeier lanes with courtyard inns and craft shops." }
  - { name: Anker Clock, wiki: Ankeruhr, at: [48.2108, 16.3737], area: Innere Stadt, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "Twelve historical figures parade across this Art Nouveau bridge at noon." }
foodAreas:
  - { name: the Innere Stadt, at: [48.209, 16.376], note: "Schnitzel, boiled beef and coffee houses around Wollzeile." }
  - { name: the Naschmarkt, at: [48.1985, 16.363], note: "Levantine plates and fish stalls; closed on Sunday." }
  - { name: Spittelberg, at: [48.2033, 16.3548], note: "Traditional inns with courtyard gardens." }
  - { name: Leopoldstadt, at: [48.217, 16.381], note: "Market cafés and kosher kitchens near Karmelitermarkt." }
  - { name: Wieden, at: [48.194, 16.369], note: "Corner taverns with weekday lunch menus." }
  - { name: Hietzing, at: [48.1865, 16.301], note: "Tafelspitz and cakes outside Schönbrunn's west gate." }
  - { name: the Servitenviertel, at: [48.2215, 16.3645], note: "Bistros on a quiet church street." }
  - { name: Grinzing, at: [48.2555, 16.342], only: dinner, note: "Growers' taverns with young wine and a buffet." }
  - { name: Landstrasse, at: [48.202, 16.391], note: "Stalls and pubs around Rochusmarkt." }
dayTrips:
  - { name: Melk Abbey, wiki: Melk Abbey, at: [48.2281, 15.3339], mode: rail, travelMinutes: 65, minutes: 300, fare: 42, fee: 18, closed: [], note: "Baroque abbey above the Danube; in season sail on through the Wachau." }
  - { name: Bratislava, wiki: Bratislava, at: [48.1439, 17.1097], mode: rail, travelMinutes: 65, minutes: 330, fare: 20, fee: 0, closed: [], note: "Slovakia's compact old town and castle; carry your passport." }
  - { name: Baden, wiki: Baden bei Wien, at: [48.0075, 16.2344], mode: rail, travelMinutes: 35, minutes: 270, fare: 14, fee: 0, closed: [], note: "Spa town with thermal baths and the house where Beethoven worked on the Ninth." }
tips:
  - "Nearly all shops, including supermarkets, close on Sunday."
  - "There are no ticket gates, but stamp paper tickets before riding."
  - "The S7 and Railjet from the airport cost far less than the City Airport Train."
  - "Buy concert tickets from the venue rather than from costumed street sellers."
  - "One coffee buys a coffee-house table for as long as you like; try a Melange."
  - "Tip 5 to 10% by naming the total as you pay."
  - "Trams 1 and 2 between them cover the Ringstrasse for a normal fare."
  - "Carry some cash for older cafés and sausage stands."
  - "Tap water comes from Alpine springs."
  - "The State Opera and Boys' Choir take a break in July and August."

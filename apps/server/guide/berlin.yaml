name: Berlin
country: DE
center: [52.519, 13.4]
timeZone: Europe/Berlin
currency: EUR
airports: [BER]
getAround: transit
base: { name: Mitte, at: [52.5225, 13.4] }
costs: { lunch: 16, dinner: 32, transitRide: 4, taxiKm: 2.4, room: 140 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Brandenburg Gate, wiki: Brandenburg Gate, at: [52.5163, 13.3777], area: Government Quarter, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: true, note: "Walk through the gate that stood in the death strip for 28 years." }
  - { name: Reichstag Dome, wiki: Reichstag building, at: [52.5186, 13.3762], area: Government Quarter, kind: viewpoint, minutes: 75, hours: "08:00-22:00", fee: 0, indoor: true, kids: true, note: "Spiral up above the debating chamber; register online and bring ID." }
  - { name: Neues Museum, wiki: Neues Museum, at: [52.5202, 13.3977], area: Museum Island, kind: museum, minutes: 120, hours: "10:00-18:00", closed: [mon], fee: 14, indoor: true, kids: false, note: "Nefertiti and the Golden Hat, in rooms that keep their war scars." }
  - { name: Memorial to the Murdered Jews of Europe, wiki: Memorial to the Murdered Jews of Europe, at: [52.5139, 13.3787], area: Government Quarter, kind: landmark, minutes: 55, fee: 0, indoor: false, kids: false, note: "Walk among 2,711 slabs; the exhibition beneath is closed on Monday." }
  - { name: East Side Gallery, wiki: East Side Gallery, at: [52.504, 13.442], area: Friedrichshain, kind: landmark, minutes: 55, fee: 0, indoor: false, kids: true, note: "Murals cover 1.3 km of the Wall beside the Spree." }
  - { name: Berlin Wall Memorial, wiki: Gedenkstätte Berliner Mauer, at: [52.5351, 13.3902], area: Prenzlauer Berg, kind: landmark, minutes: 85, hours: "08:00-22:00", fee: 0, indoor: false, kids: false, note: "A preserved border strip with watchtower; escape tunnels are marked in the grass." }
  - { name: TV Tower, wiki: Fernsehturm Berlin, at: [52.5208, 13.4094], area: Alexanderplatz, kind: viewpoint, minutes: 60, hours: "10:00-22:00", fee: 28, indoor: true, kids: true, best: sunset, note: "East Germany's showpiece has a viewing floor at 203 metres." }
  - { name: Topography of Terror, wiki: Topography of Terror, at: [52.5067, 13.3833], area: Kreuzberg, kind: museum, minutes: 90, hours: "10:00-20:00", fee: 0, indoor: true, kids: false, note: "How the SS and Gestapo worked, told on the site of their headquarters." }
  - { name: Berlin Cathedral, wiki: Berlin Cathedral, at: [52.5191, 13.4011], area: Museum Island, kind: worship, minutes: 55, hours: "12:00-17:00", indoor: true, kids: false, note: "The Kaiser's church, with 270 steps to a walkway around the dome." }
  - { name: Charlottenburg Palace, wiki: Charlottenburg Palace, at: [52.5209, 13.2957], area: Charlottenburg, kind: palace, minutes: 140, hours: "10:00-16:30", closed: [mon], fee: 19, indoor: true, kids: false, note: "A porcelain cabinet, a rococo ballroom and free riverside gardens." }
  - { name: Jewish Museum, wiki: Jewish Museum Berlin, at: [52.502, 13.3954], area: Kreuzberg, kind: museum, minutes: 120, hours: "10:00-18:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "German Jewish history inside Libeskind's zigzag of voids." }
  - { name: Tiergarten, wiki: "Tiergarten (park)", at: [52.514, 13.36], area: Tiergarten, kind: park, minutes: 60, fee: 0, indoor: false, kids: true, note: "Wooded paths and lakes in the former royal hunting ground." }
  - { name: Gendarmenmarkt, wiki: Gendarmenmarkt, at: [52.5137, 13.3927], area: Mitte, kind: square, minutes: 20, fee: 0, indoor: false, kids: false, note: "Twin domed churches flank Schinkel's concert hall." }
  - { name: Checkpoint Charlie, wiki: Checkpoint Charlie, at: [52.5075, 13.3904], area: Kreuzberg, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: false, note: "The hut is a copy; the street panels tell of the 1961 tank standoff." }
  - { name: Alte Nationalgalerie, wiki: Alte Nationalgalerie, at: [52.5208, 13.3982], area: Museum Island, kind: gallery, minutes: 85, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Caspar David Friedrich, Menzel and French Impressionists." }
  - { name: Gemäldegalerie, wiki: "Gemäldegalerie, Berlin", at: [52.5085, 13.365], area: Tiergarten, kind: gallery, minutes: 130, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Two Vermeers, a room of Rembrandts and space to see them." }
  - { name: Humboldt Forum, wiki: Humboldt Forum, at: [52.5172, 13.4017], area: Museum Island, kind: museum, minutes: 110, hours: "10:30-18:30", closed: [tue], indoor: true, kids: true, note: "Pacific boats and Asian cave paintings in the rebuilt royal palace." }
  - { name: DDR Museum, wiki: DDR Museum, at: [52.5195, 13.4027], area: Museum Island, kind: museum, minutes: 70, hours: "09:00-21:00", fee: 13.9, indoor: true, kids: true, note: "Sit in a Trabant and open the drawers of an East German flat." }
  - { name: Kaiser Wilhelm Memorial Church, wiki: Kaiser Wilhelm Memorial Church, at: [52.5048, 13.3351], area: City West, kind: worship, minutes: 30, hours: "10:00-18:00", fee: 0, indoor: true, kids: false, note: "A bombed spire left broken beside an octagon of blue glass." }
  - { name: Hackesche Höfe, wiki: Hackesche Höfe, at: [52.5245, 13.4021], area: Mitte, kind: neighbourhood, minutes: 40, fee: 0, indoor: false, kids: false, note: "Eight linked courtyards, with a mural-covered alley next door." }
  - { name: Bebelplatz, wiki: Bebelplatz, at: [52.5165, 13.3938], area: Mitte, kind: square, minutes: 20, fee: 0, indoor: false, kids: false, note: "Empty shelves under the paving recall the book burning of 1933." }
  - { name: Palace of Tears, wiki: Tränenpalast, at: [52.5209, 13.3871], area: Mitte, kind: museum, minutes: 50, hours: "10:00-18:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Pass through the original booths of the border departure hall." }
  - { name: Natural History Museum, wiki: "Natural History Museum, Berlin", at: [52.5302, 13.3793], area: Mitte, kind: museum, minutes: 110, hours: "10:00-18:00", closed: [mon], indoor: true, kids: true, note: "A towering Giraffatitan and the best Archaeopteryx; check for building closures." }
  - { name: Neue Nationalgalerie, wiki: Neue Nationalgalerie, at: [52.5069, 13.3676], area: Tiergarten, kind: gallery, minutes: 85, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Twentieth-century art beneath Mies van der Rohe's glass hall." }
  - { name: Tempelhofer Feld, wiki: Tempelhofer Feld, at: [52.475, 13.402], area: Tempelhof, kind: park, minutes: 80, fee: 0, indoor: false, kids: true, note: "Cycle or fly a kite on the runways of the Airlift airport; shuts at dusk." }
  - { name: Berlin Zoo, wiki: Berlin Zoological Garden, at: [52.5083, 13.3375], area: City West, kind: zoo, minutes: 200, hours: "09:00-16:30", indoor: false, kids: true, note: "Pandas, a hippo house and a large playground." }
  - { name: Mauerpark, wiki: Mauerpark, at: [52.5436, 13.4025], area: Prenzlauer Berg, kind: market, minutes: 80, hours: "10:00-18:00", closed: [mon, tue, wed, thu, fri, sat], fee: 0, indoor: false, kids: true, note: "Sunday flea market and buskers on the old border strip." }
  - { name: Victory Column, wiki: Berlin Victory Column, at: [52.5145, 13.3501], area: Tiergarten, kind: viewpoint, minutes: 35, hours: "09:30-17:30", indoor: false, kids: false, note: "Reach it by tunnel and climb 285 steps to the golden figure." }
  - { name: German Museum of Technology, wiki: German Museum of Technology, at: [52.4987, 13.3779], area: Kreuzberg, kind: museum, minutes: 160, hours: "10:00-17:30", closed: [mon], indoor: true, kids: true, note: "Engine sheds, ships and an Airlift plane hung over the roof." }
  - { name: Hamburger Bahnhof, wiki: Hamburger Bahnhof, at: [52.5284, 13.3721], area: Government Quarter, kind: gallery, minutes: 100, hours: "11:00-18:00", closed: [mon], indoor: true, kids: false, note: "Beuys and large new installations in a railway terminus." }
  - { name: Hohenschönhausen Memorial, wiki: Berlin-Hohenschönhausen Memorial, at: [52.5417, 13.5014], area: Lichtenberg, kind: museum, minutes: 120, hours: "09:00-18:00", indoor: true, kids: false, note: "The Stasi's remand prison, seen on tours sometimes led by former inmates." }
  - { name: Berlin Underworlds, at: [52.5479, 13.3893], area: Prenzlauer Berg, kind: museum, minutes: 100, indoor: true, kids: false, note: "Booked tours enter air-raid shelters behind a door in Gesundbrunnen station." }
  - { name: Oberbaum Bridge, wiki: Oberbaum Bridge, at: [52.5019, 13.4457], area: Friedrichshain, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: false, best: sunset, note: "Yellow trains cross this turreted brick former border point." }
  - { name: Potsdamer Platz, wiki: Potsdamer Platz, at: [52.5096, 13.376], area: Tiergarten, kind: square, minutes: 25, fee: 0, indoor: false, kids: false, note: "Towers built on no man's land, with Wall segments by the station." }
  - { name: Soviet War Memorial, wiki: "Soviet War Memorial (Treptower Park)", at: [52.4862, 13.4717], area: Treptow, kind: landmark, minutes: 45, fee: 0, indoor: false, kids: false, note: "A 12-metre soldier stands over the graves of some 7,000 men." }
  - { name: Futurium, wiki: Futurium, at: [52.524, 13.3743], area: Government Quarter, kind: museum, minutes: 80, hours: "10:00-18:00", closed: [tue], fee: 0, indoor: true, kids: true, note: "Hands-on exhibits ask how we might live, with a robot lab below." }
  - { name: Bode Museum, wiki: Bode Museum, at: [52.5219, 13.3943], area: Museum Island, kind: museum, minutes: 80, hours: "10:00-17:00", closed: [mon, tue], indoor: true, kids: false, note: "Riemenschneider carvings, Donatello and Byzantine art at the island's tip." }
  - { name: Kurfürstendamm, wiki: Kurfürstendamm, at: [52.5025, 13.327], area: City West, kind: street, minutes: 50, fee: 0, indoor: false, kids: false, note: "West Berlin's shopping boulevard; turn off into Fasanenstrasse for villas." }
  - { name: Nikolaiviertel, wiki: Nikolaiviertel, at: [52.5168, 13.4072], area: Alexanderplatz, kind: neighbourhood, minutes: 30, fee: 0, indoor: false, kids: false, note: "The medieval core as East Germany rebuilt it in the 1980s." }
  - { name: Maybachufer Market, at: [52.495, 13.4235], area: Kreuzberg, kind: market, minutes: 50, hours: "11:00-18:30", closed: [mon, wed, thu, sat, sun], fee: 0, indoor: false, kids: false, note: "Turkish produce, fabric and gözleme by the canal on Tuesday and Friday." }
  - { name: Stasi Museum, wiki: Stasi Museum, at: [52.5145, 13.4875], area: Lichtenberg, kind: museum, minutes: 90, hours: "11:00-18:00", indoor: true, kids: false, note: "Hidden cameras and the minister's untouched office." }
foodAreas:
  - { name: the Scheunenviertel, at: [52.526, 13.4], note: "Vietnamese, Israeli and German kitchens in courtyards." }
  - { name: Kreuzberg, at: [52.5005, 13.422], note: "Döner and Turkish grills along Oranienstrasse." }
  - { name: Prenzlauer Berg, at: [52.5395, 13.41], note: "Brunch, currywurst and a beer garden." }
  - { name: Friedrichshain, at: [52.5105, 13.459], note: "Cheap and often vegan tables around Boxhagener Platz." }
  - { name: the Savignyplatz area, at: [52.506, 13.322], note: "Old West Berlin bistros and Kantstrasse's noodle shops." }
  - { name: the Bergmannkiez, at: [52.4895, 13.394], note: "A market hall and pavement cafés." }
  - { name: Friedrichstadt, at: [52.513, 13.39], note: "Brasseries and lunch counters near Gendarmenmarkt." }
  - { name: the Potsdamer Strasse area, at: [52.503, 13.366], note: "Gallery-district canteens and Turkish bakeries." }
  - { name: the Schiffbauerdamm area, at: [52.522, 13.385], note: "Riverside pubs for pork knuckle and meatballs." }
dayTrips:
  - { name: Potsdam, wiki: Sanssouci, at: [52.4042, 13.0385], mode: rail, travelMinutes: 45, minutes: 360, fare: 10, fee: 22, closed: [mon], note: "Frederick the Great's vineyard palace, its park and the Dutch Quarter." }
  - { name: Sachsenhausen Memorial, wiki: Sachsenhausen concentration camp, at: [52.7658, 13.2642], mode: rail, travelMinutes: 60, minutes: 210, fare: 10, fee: 0, closed: [], note: "The concentration camp's grounds and barracks; not for young children." }
  - { name: Lübbenau, wiki: Lübbenau, at: [51.8667, 13.9667], mode: rail, travelMinutes: 70, minutes: 300, fare: 32, fee: 18, closed: [], note: "Punt or paddle the Spreewald's forest channels, best from April to October." }
dayTripSights:
  - { name: Sanssouci Palace, wiki: "Sanssouci", at: [52.4042, 13.0385], area: Potsdam, kind: palace, minutes: 60, hours: "10:00-16:30", closed: [mon], fee: 22, best: morning, indoor: true, kids: false, note: "A dozen rococo rooms above vine terraces; entry is timed." }
  - { name: Sanssouci Park, wiki: "Sanssouci Park", at: [52.4018, 13.0335], area: Potsdam, kind: park, minutes: 75, fee: 0, indoor: false, kids: true, note: "Follow the main avenue past the gilded Chinese House." }
  - { name: Dutch Quarter, wiki: "Dutch Quarter", at: [52.4027, 13.06], area: Potsdam, kind: neighbourhood, minutes: 50, fee: 0, indoor: false, kids: true, note: "Four blocks of red gabled houses, now cafés and workshops." }
  - { name: New Palace, wiki: "New Palace, Potsdam", at: [52.4013, 13.016], area: Potsdam, kind: palace, minutes: 70, hours: "10:00-16:30", closed: [tue], ticketWith: Sanssouci Palace, indoor: true, kids: false, note: "Built to impress, with a hall lined in shells and minerals." }
tips:
  - "Stamp paper tickets before boarding; inspectors wear plain clothes."
  - "The airport and Potsdam need an ABC ticket."
  - "Shops close on Sunday except in the main stations."
  - "Carry cash, as some bars and snack stands refuse cards."
  - "Bus 100 passes most central landmarks for a normal fare."
  - "Check the Pergamon Museum's status before going; it is reopening only in stages."
  - "Stay off the bike lanes marked on pavements."
  - "Bottles carry a deposit; return them or stand them beside a bin."
  - "Tip 5 to 10% by stating the total when you pay."
  - "The main U-Bahn and S-Bahn lines run all night on Friday and Saturday."

kind: disease
text:
  en:
    name: Damping off
    signs: Seedlings fail to emerge or topple in patches, pinched thin at soil level.
    remedy: Fallen seedlings will not recover, so resow thinly in clean trays and fresh compost. Give warmth and air, and water sparingly from below.
  es:
    name: Mal del semillero
    signs: Las plántulas no nacen o se vuelcan por corros, estranguladas a ras de tierra.
    remedy: Las caídas no se recuperan; resiembra ralo en bandejas limpias con sustrato nuevo. Da calor y aire y riega poco, desde abajo.
  fr:
    name: Fonte des semis
    signs: Les plantules ne lèvent pas ou se couchent par plaques, étranglées au collet.
    remedy: Elles sont perdues ; ressemez clair en terrines propres et terreau neuf. Donnez chaleur et air, et arrosez peu, par le dessous.
  de:
    name: Umfallkrankheit
    signs: Sämlinge laufen nicht auf oder kippen nesterweise um, am Boden eingeschnürt.
    remedy: Umgefallene erholen sich nicht, daher dünn in saubere Schalen und frische Erde nachsäen. Warm und luftig halten und sparsam von unten wässern.
  pt:
    name: Tombamento
    signs: As mudinhas não nascem ou tombam em reboleiras, estranguladas rente à terra.
    remedy: As caídas não se recuperam; semeie de novo, ralo, em bandejas limpas com substrato novo. Dê calor e ar e regue pouco, por baixo.
  it:
    name: Moria dei semenzali
    signs: Le piantine non nascono o si piegano a chiazze, strozzate al colletto.
    remedy: Quelle cadute sono perse; risemina rado in vaschette pulite e terriccio nuovo. Dai calore e aria e bagna poco, dal basso.
  tr:
    name: Çökerten
    signs: Fideler çıkmaz ya da kök boğazından incelip öbek öbek devrilir.
    remedy: Devrilen fide düzelmez; temiz kaba ve yeni harca seyrek ekin. Sıcak ve havadar tutup alttan az sulayın.
  ar:
    name: سقوط البادرات
    signs: لا تنبت البادرات أو تسقط في بقع وقد ضمرت سوقها عند سطح التربة.
    remedy: الساقطة لا تتعافى، فأعد البذر خفيفًا في صوانٍ نظيفة وتربة جديدة. وفّر الدفء والهواء واسقِ قليلًا من الأسفل.

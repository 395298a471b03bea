text:
  en:
    name: Laminitis
    signs: The animal leans back off hot, throbbing front feet and is unwilling to walk or turn.
    vet: Treat this stance as an emergency, and wait for the vet on deep bedding, off grass and without forced walking.
  es:
    name: Laminitis (infosura)
    signs: El animal se echa hacia atrás para aliviar los cascos delanteros, calientes y con pulso, y no quiere andar ni girar.
    vet: Esa postura es una urgencia; espera al veterinario con cama gruesa, sin pasto y sin obligarlo a caminar.
  fr:
    name: Fourbure
    signs: L’animal se campe en arrière pour soulager des antérieurs chauds, au pouls bondissant, et refuse de marcher ou de tourner.
    vet: Cette posture est une urgence ; attendez le vétérinaire sur litière épaisse, sans herbe ni marche forcée.
  de:
    name: Hufrehe
    signs: Das Tier lehnt sich zurück, um die warmen, pochenden Vorderhufe zu entlasten, und mag weder gehen noch wenden.
    vet: Diese Haltung ist ein Notfall; bis der Tierarzt kommt weich einstreuen, vom Gras nehmen und nicht zum Laufen zwingen.
  pt:
    name: Laminite (aguamento)
    signs: O animal joga o peso para trás, poupando os cascos dianteiros quentes e pulsantes, e reluta em andar ou virar.
    vet: Essa postura é emergência; aguarde o veterinário com cama funda, sem pasto e sem forçar a caminhada.
  it:
    name: Laminite
    signs: L’animale sposta il peso indietro per scaricare gli anteriori caldi e pulsanti, e non vuole camminare né girare.
    vet: Questa postura è un’emergenza; attendi il veterinario su lettiera alta, senza erba e senza farlo camminare.
  tr:
    name: Arpalama
    signs: Hayvan sıcak, zonklayan ön ayaklarını korumak için geriye yaslanır; yürümek ve dönmek istemez.
    vet: Bu duruş acildir; veterineri kalın altlıkta, otlatmadan ve zorla yürütmeden bekleyin.
  ar:
    name: التهاب صفائح الحافر
    signs: يميل الحيوان إلى الخلف ليريح حافريه الأماميين الساخنين النابضين ويأبى المشي والدوران.
    vet: هذه الوقفة حالة طارئة، فانتظر البيطري على فرشة سميكة بعيدًا عن العشب ودون إجبار على المشي.

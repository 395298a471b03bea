text:
  en:
    name: Tetanus
    signs: Days or weeks after a wound the body stiffens, the jaw locks and the third eyelid flicks across.
    vet: Stiffness needs a vet immediately, and any deep wound in an unvaccinated animal needs one that day.
  es:
    name: Tétanos
    signs: Días o semanas después de una herida el cuerpo se pone rígido, la mandíbula se traba y asoma el tercer párpado.
    vet: La rigidez exige veterinario inmediato, y toda herida honda en un animal sin vacunar, ese mismo día.
  fr:
    name: Tétanos
    signs: Des jours ou des semaines après une plaie, le corps se raidit, la mâchoire se bloque et la troisième paupière apparaît.
    vet: La raideur exige le vétérinaire immédiatement, et toute plaie profonde d’un animal non vacciné, dans la journée.
  de:
    name: Wundstarrkrampf
    signs: Tage bis Wochen nach einer Wunde versteift der Körper, der Kiefer klemmt und die Nickhaut fällt vor.
    vet: Bei Steifheit sofort den Tierarzt holen, bei jeder tiefen Wunde eines ungeimpften Tieres am selben Tag.
  pt:
    name: Tétano
    signs: Dias ou semanas após um ferimento o corpo enrijece, a mandíbula trava e a terceira pálpebra aparece.
    vet: Rigidez exige veterinário imediato, e toda ferida funda em animal não vacinado, no mesmo dia.
  it:
    name: Tetano
    signs: Giorni o settimane dopo una ferita il corpo si irrigidisce, la mandibola si serra e compare la terza palpebra.
    vet: La rigidità richiede subito il veterinario, e ogni ferita profonda in un animale non vaccinato lo richiede in giornata.
  tr:
    name: Tetanos
    signs: Yaralanmadan günler veya haftalar sonra vücut kasılır, çene kilitlenir ve üçüncü göz kapağı öne çıkar.
    vet: Kasılmada derhal, aşısız hayvandaki her derin yarada ise aynı gün veteriner gerekir.
  ar:
    name: الكزاز
    signs: بعد جرح بأيام أو أسابيع يتيبّس الجسم وينطبق الفك ويبرز الجفن الثالث.
    vet: التيبّس يستدعي البيطري فورًا، وكل جرح عميق في حيوان غير محصَّن يستدعيه في يومه.
